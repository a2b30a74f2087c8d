import { isRanked } from '@ayah-grove/core/community';
import { transaction } from '../database/database';
import { leaveEveryGroup } from '../groups/membership';
import type { Handlers } from '../http/contract';
import { moveBetweenBands } from '../leaderboard/bands';
import { scoresOf, setRanked } from '../leaderboard/queries';
import type { Services } from '../services';
import { deleteCode } from '../signIn/codes';
import { keysOf } from '../signIn/keys';
import { forgetTries } from '../signIn/tries';
import { deleteUser, lockUser, profileOf, readUser, updateUser } from './queries';

export function accountRoutes({
  database,
  secret,
}: Services): Handlers<'getProfile' | 'updateProfile' | 'deleteAccount'> {
  const keys = keysOf(secret);
  return {
    getProfile: async ({ userId }) => profileOf(await readUser(database, userId)),

    updateProfile: ({ userId, body }) =>
      transaction(database, async tx => {
        const before = await lockUser(tx, userId);
        const user = Object.keys(body).length ? await updateUser(tx, userId, body) : before;
        if (isRanked(user) !== isRanked(before)) await setRanked(tx, userId, isRanked(user));
        return profileOf(user);
      }),

    async deleteAccount({ userId, now }) {
      const addressKey = keys.address((await readUser(database, userId)).authSubject);
      await transaction(database, async tx => {
        // Signing in locks the code and then the user, so this keeps to that order.
        await deleteCode(tx, addressKey);
        await lockUser(tx, userId);
        await leaveEveryGroup(tx, userId, now);
        await forgetTries(tx, [addressKey, keys.invites(userId)]);
        const scores = await scoresOf(tx, userId);
        await deleteUser(tx, userId);
        await moveBetweenBands(tx, scores, []);
      });
      return {};
    },
  };
}
