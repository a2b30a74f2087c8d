import type { IssuedCode, Membership } from '@ayah-grove/core/community';
import type { InAppMessage, Profile } from '@ayah-grove/core/contract';
import { isTimeZone, type LocalDate, type Work } from '@ayah-grove/core/progress';

export interface UserRecord {
  profile: Profile;
  timezone: string;
  /** What each sync added. A cursor is a position in this list. */
  uploads: readonly Work[];
  wrongInvitesAt: number[];
  transactionIds: string[];
}

export interface GroupRecord {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
  /** Longest-standing first. */
  members: Membership[];
}

/** All that the in-memory API knows. It is plain JSON, so the demo can keep it over a reload. */
export interface Records {
  users: UserRecord[];
  codes: (IssuedCode & { email: string; code: string })[];
  codeRequests: { email: string; at: number }[];
  tokens: { token: string; userId: string; usedAt: number }[];
  groups: GroupRecord[];
  nudges: { fromId: string; toId: string; date: LocalDate }[];
  /** Oldest first. */
  messages: (InAppMessage & { toId: string; fromId?: string; dismissed: boolean })[];
}

export const noRecords = (): Records => ({
  users: [],
  codes: [],
  codeRequests: [],
  tokens: [],
  groups: [],
  nudges: [],
  messages: [],
});

export function userById({ users }: Records, id: string): UserRecord {
  const user = users.find(({ profile }) => profile.id === id);
  if (!user) throw new Error(`A record names the missing user ${id}`);
  return user;
}

export function moveToZone(user: UserRecord, timezone: string | undefined): void {
  if (timezone !== undefined && isTimeZone(timezone)) user.timezone = timezone;
}
