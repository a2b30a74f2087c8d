import { INBOX_SIZE } from '@ayah-grove/core/community';
import { randomId } from '../standIns/random';
import { refuse, type Call, type Handlers } from './handlers';

/** A message with a sender is a nudge, and one without is a notice. */
export function deliver({ records, now }: Call, toId: string, body: string, fromId?: string): void {
  const kind = fromId === undefined ? 'notice' : 'nudge';
  const message = { id: randomId(), kind, body, createdAt: now } as const;
  records.messages.push({ ...message, toId, fromId, dismissed: false });
}

const inboxOf = ({ records, user }: Call) =>
  records.messages.filter(message => message.toId === user.profile.id);

export const messageHandlers = {
  listMessages: (_, call) => ({
    messages: inboxOf(call)
      .filter(message => !message.dismissed)
      .slice(-INBOX_SIZE)
      .reverse(),
  }),

  dismissMessage({ params }, call) {
    const message = inboxOf(call).find(({ id }) => id === params.messageId) ?? refuse('not_found');
    message.dismissed = true;
    return {};
  },
} satisfies Partial<Handlers>;
