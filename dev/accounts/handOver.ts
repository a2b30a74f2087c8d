import type { ReplyOf } from '@ayah-grove/core/contract';
import type { Services } from '../../mobile/src/services/services';
import { createLedgerStore } from '../../mobile/src/store/ledgerStore';

/** Leaves a device as signing in would, so that the app next opens as this user. */
export async function handOver(
  { token, profile }: ReplyOf<'signIn'>,
  { storage, tokens }: Pick<Services, 'storage' | 'tokens'>,
): Promise<void> {
  await createLedgerStore(storage).getState().open(profile.id, profile);
  await tokens.write(`${profile.id} ${token}`);
}
