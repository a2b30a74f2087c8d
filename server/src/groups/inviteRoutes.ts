import { joinRefusal, TRY_LIMITS } from '@ayah-grove/core/community';
import { lockUser } from '../accounts/queries';
import { transaction, type Db } from '../database/database';
import type { Call, Handlers } from '../http/contract';
import { Refused } from '../http/refusal';
import type { Services } from '../services';
import { keysOf } from '../signIn/keys';
import { countTry, requireTryLeft } from '../signIn/tries';
import { readBoard } from './board';
import { addMember, hasMember, lockGroupByCode, type LockedGroup } from './membership';
import { countGroupsOf } from './queries';

export function inviteRoutes({
  database,
  secret,
}: Services): Handlers<'previewInvite' | 'joinGroup'> {
  const keys = keysOf(secret);

  /** Works on the group behind a code. A wrong code is counted and committed, and then refused. */
  async function withInvite<Reply extends object>(
    { userId, body, now }: Call<'joinGroup'>,
    work: (tx: Db, group: LockedGroup) => Promise<Reply>,
  ): Promise<Reply> {
    const reply = await transaction(database, async tx => {
      await lockUser(tx, userId);
      await requireTryLeft(tx, keys.invites(userId), TRY_LIMITS.wrongInvites, now);
      const group = await lockGroupByCode(tx, body.code);
      if (group) return work(tx, group);
      await countTry(tx, keys.invites(userId), now);
      return undefined;
    });
    if (!reply) throw new Refused('invite_not_found');
    return reply;
  }

  return {
    previewInvite: call =>
      withInvite(call, async (_, group) => ({
        name: group.name,
        memberCount: group.members.length,
        alreadyMember: hasMember(group, call.userId),
      })),

    joinGroup: call =>
      withInvite(call, async (tx, group) => {
        const { userId, now } = call;
        if (!hasMember(group, userId)) {
          const refusal = joinRefusal(group.members.length, await countGroupsOf(tx, userId));
          if (refusal) throw new Refused(refusal);
          await addMember(tx, group, userId, now);
        }
        return readBoard(tx, group.id, userId, now);
      }),
  };
}
