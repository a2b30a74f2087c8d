import { joinRefusal, removalBody } from '@ayah-grove/core/community';
import { lockUser } from '../accounts/queries';
import { transaction, type Db } from '../database/database';
import type { Call, Handlers } from '../http/contract';
import { Refused } from '../http/refusal';
import { sendNotice } from '../messages/queries';
import type { Services } from '../services';
import { readBoard } from './board';
import { dropMember, hasMember, lockAsMember, type LockedGroup } from './membership';
import {
  countGroupsOf,
  deleteGroup,
  insertGroup,
  summariesOf,
  unusedInviteCode,
  updateGroup,
} from './queries';

type GroupRoute =
  | 'listGroups'
  | 'createGroup'
  | 'getGroup'
  | 'renameGroup'
  | 'regenerateCode'
  | 'removeMember'
  | 'deleteGroup'
  | 'leaveGroup';

async function lockAsOwner(tx: Db, { params, userId }: Call<'getGroup'>): Promise<LockedGroup> {
  const { group } = await lockAsMember(tx, params.groupId, userId);
  if (group.ownerId !== userId) throw new Refused('owner_only');
  return group;
}

export function groupRoutes({ database }: Services): Handlers<GroupRoute> {
  /** Makes a change that only the owner may, and gives the board as it then stands. */
  const changeAsOwner = (
    call: Call<'getGroup'>,
    change: (tx: Db, group: LockedGroup) => Promise<void>,
  ) =>
    transaction(database, async tx => {
      const group = await lockAsOwner(tx, call);
      await change(tx, group);
      return readBoard(tx, group.id, call.userId, call.now);
    });

  return {
    listGroups: async ({ userId }) => ({ groups: await summariesOf(database, userId) }),

    getGroup: ({ userId, params, now }) => readBoard(database, params.groupId, userId, now),

    createGroup: ({ userId, body, now }) =>
      transaction(database, async tx => {
        await lockUser(tx, userId);
        const refusal = joinRefusal(0, await countGroupsOf(tx, userId));
        if (refusal) throw new Refused(refusal);
        const groupId = await insertGroup(tx, { name: body.name, ownerId: userId }, now);
        return readBoard(tx, groupId, userId, now);
      }),

    renameGroup: call =>
      changeAsOwner(call, (tx, group) => updateGroup(tx, group.id, { name: call.body.name })),

    regenerateCode: call =>
      changeAsOwner(call, async (tx, group) =>
        updateGroup(tx, group.id, { inviteCode: await unusedInviteCode(tx) }),
      ),

    removeMember: call =>
      changeAsOwner(call, async (tx, group) => {
        const { userId } = call.params;
        if (userId === group.ownerId) {
          throw new Refused('invalid_request', 'An owner leaves the group instead');
        }
        if (!hasMember(group, userId)) throw new Refused('not_found');
        await dropMember(tx, group, userId, call.now);
        await sendNotice(tx, userId, removalBody(group.name), call.now);
      }),

    deleteGroup: call =>
      transaction(database, async tx => {
        const group = await lockAsOwner(tx, call);
        await deleteGroup(tx, group.id);
        return {};
      }),

    leaveGroup: ({ userId, params, now }) =>
      transaction(database, async tx => {
        const { group } = await lockAsMember(tx, params.groupId, userId);
        await dropMember(tx, group, userId, now);
        return {};
      }),
  };
}
