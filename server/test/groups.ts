import type { Account } from './client';

/** The first account owns it, and the others join in order. */
export async function groupOf(owner: Account, ...members: Account[]) {
  const { id, inviteCode } = await owner.call('createGroup', { body: { name: 'Family Circle' } });
  const invite = { body: { code: inviteCode } };
  for (const member of members) await member.call('joinGroup', invite);
  return {
    id,
    invite,
    params: { groupId: id },
    at: (member: Account) => ({ params: { groupId: id, userId: member.id } }),
  };
}

export const inboxOf = async (account: Account) =>
  (await account.call('listMessages', {})).messages;
