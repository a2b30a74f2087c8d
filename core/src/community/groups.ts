import { GROUP_LIMITS } from '../contract/input';
import { compareText } from '../progress';

/** How many members a group's card names. */
export const NAMES_ON_A_CARD = 4;

export interface Membership {
  userId: string;
  joinedAt: number;
}

export const longestStandingFirst = <Member extends Membership>(
  members: readonly Member[],
): Member[] =>
  [...members].sort((a, b) => a.joinedAt - b.joinedAt || compareText(a.userId, b.userId));

/** A newcomer stands behind every member, even within one millisecond or on a slower clock. */
export const joiningInstant = (members: readonly Membership[], now: number): number =>
  Math.max(now, ...members.map(member => member.joinedAt + 1));

/** Who takes over from a leaving owner. With nobody, the group is deleted. */
export const nextOwner = <Member extends Membership>(
  members: readonly Member[],
  leavingId: string,
): Member | undefined => longestStandingFirst(members).find(({ userId }) => userId !== leavingId);

/** Most weekly XP first, then longest-standing. */
export const inBoardOrder = <Row extends Membership & { weeklyXp: number }>(
  rows: readonly Row[],
): Row[] => longestStandingFirst(rows).sort((a, b) => b.weeklyXp - a.weeklyXp);

/** What stops someone who is in `groupCount` groups from entering one of `memberCount`. */
export function joinRefusal(
  memberCount: number,
  groupCount: number,
): 'group_full' | 'too_many_groups' | undefined {
  if (groupCount >= GROUP_LIMITS.perUser) return 'too_many_groups';
  return memberCount >= GROUP_LIMITS.members ? 'group_full' : undefined;
}
