import { randomInt } from 'node:crypto';
import { newSignInCode, TRY_LIMITS } from '@ayah-grove/core/community';
import { findOrCreateUser, knownZone, profileOf } from '../accounts/queries';
import { transaction } from '../database/database';
import type { Handlers } from '../http/contract';
import { Refused } from '../http/refusal';
import type { Services } from '../services';
import { codeMail } from './codeMail';
import { replaceCode, spendCode } from './codes';
import { keysOf } from './keys';
import { issueToken, revokeToken } from './tokens';
import { countTry, refundTry, requireTryLeft } from './tries';

export function signInRoutes(
  { database, mailer, secret }: Services,
  codesPerNetwork: number,
): Handlers<'requestCode' | 'signIn' | 'signOut'> {
  const keys = keysOf(secret);
  const hashed = (email: string, code: string) => ({
    addressKey: keys.address(email),
    codeHash: keys.code(email, code),
  });

  return {
    // It never looks at the accounts, so known and unknown addresses cannot be told apart.
    async requestCode({ body: { email }, network, now, log }) {
      const tryId = await transaction(database, async tx => {
        await requireTryLeft(tx, keys.network(network), codesPerNetwork, now);
        await requireTryLeft(tx, keys.address(email), TRY_LIMITS.codesPerAddress, now);
        await countTry(tx, keys.network(network), now);
        return countTry(tx, keys.address(email), now);
      });
      const code = newSignInCode(randomInt);
      try {
        await mailer.send(codeMail(email, code));
      } catch (err) {
        // A mail that never left costs the address neither a try nor the code it already has.
        log.error({ err }, 'sign-in code not mailed');
        await refundTry(database, tryId);
        throw new Refused('mail_unavailable');
      }
      await replaceCode(database, hashed(email, code), now);
      return {};
    },

    async signIn({ body: { email, code, timezone }, now }) {
      // The refusal waits for the commit, or the wrong try would be rolled back with it.
      const outcome = await transaction(database, async tx => {
        const verdict = await spendCode(tx, hashed(email, code), now);
        if (verdict !== 'accepted') return new Refused(verdict);
        const fields = { authSubject: email, timezone: knownZone(timezone) };
        const user = await findOrCreateUser(tx, fields, now);
        return { token: await issueToken(tx, user.id, now), profile: profileOf(user) };
      });
      if (outcome instanceof Refused) throw outcome;
      return outcome;
    },

    async signOut({ tokenHash }) {
      await revokeToken(database, tokenHash);
      return {};
    },
  };
}
