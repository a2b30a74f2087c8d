import { nudgeBody } from '@ayah-grove/core/community';
import { localDate } from '@ayah-grove/core/progress';
import { transaction } from '../database/database';
import { hasMember, lockAsMember } from '../groups/membership';
import type { Handlers } from '../http/contract';
import { Refused } from '../http/refusal';
import type { Services } from '../services';
import { deliverNudge, dismiss, inboxOf } from './queries';

export const messageRoutes = ({
  database,
}: Services): Handlers<'sendNudge' | 'listMessages' | 'dismissMessage'> => ({
  sendNudge: ({ userId: fromUserId, params: { groupId, userId: toUserId }, now }) =>
    transaction(database, async tx => {
      const { user, group } = await lockAsMember(tx, groupId, fromUserId);
      if (toUserId === fromUserId) throw new Refused('self_nudge');
      if (!hasMember(group, toUserId)) throw new Refused('not_found');
      const sentOn = localDate(now, user.timezone);
      const nudge = { groupId, fromUserId, toUserId, sentAt: now, sentOn };
      const delivered = await deliverNudge(tx, nudge, nudgeBody(user.displayName, group.name));
      if (!delivered) throw new Refused('already_nudged');
      return {};
    }),

  listMessages: async ({ userId }) => ({ messages: await inboxOf(database, userId) }),

  dismissMessage: ({ userId, params, now }) =>
    transaction(database, async tx => {
      if (!(await dismiss(tx, userId, params.messageId, now))) throw new Refused('not_found');
      return {};
    }),
});
