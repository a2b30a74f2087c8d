import type { CheckedRequestOf, ReplyOf } from '@ayah-grove/core/contract';
import type { RouteName } from '@ayah-grove/core/endpoints';
import { ApiError, type FailureCode } from '../../mobile/src/api/api';
import type { Records, UserRecord } from './records';

export interface Call {
  records: Records;
  now: number;
  token: string | undefined;
  /** The caller. A public route has none, and must not read this. */
  readonly user: UserRecord;
  sendCode(email: string, code: string): void;
}

export type Handlers = {
  [Name in RouteName]: (request: CheckedRequestOf<Name>, call: Call) => ReplyOf<Name>;
};

export function refuse(code: FailureCode, message: string = code): never {
  throw new ApiError(code, message);
}
