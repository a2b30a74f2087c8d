import type { ReplyOf, RequestOf } from '@ayah-grove/core/contract';
import type { RefusalCode, RouteName } from '@ayah-grove/core/endpoints';

/** The backend, as the app sees it. A call that fails rejects with an `ApiError`. */
export interface Api {
  call<Name extends RouteName>(
    name: Name,
    request: RequestOf<Name>,
    token?: string,
  ): Promise<ReplyOf<Name>>;
}

/** A refusal by the server, or `offline` where no usable reply came. */
export type FailureCode = RefusalCode | 'offline';

export class ApiError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export const failureOf = (error: unknown): FailureCode =>
  error instanceof ApiError ? error.code : 'offline';
