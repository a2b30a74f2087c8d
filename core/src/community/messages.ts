/** How many undismissed messages the inbox gives, newest first. */
export const INBOX_SIZE = 20;

/** Keeps a right-to-left name from reordering the sentence around it. */
const isolated = (name: string): string => `\u2068${name}\u2069`;

export const nudgeBody = (senderName: string, groupName: string): string =>
  `${isolated(senderName)} from ${isolated(groupName)} nudged you. A few verses today?`;

export const ownershipBody = (groupName: string): string =>
  `You now own the group ${isolated(groupName)}.`;

export const removalBody = (groupName: string): string =>
  `You were removed from the group ${isolated(groupName)}.`;
