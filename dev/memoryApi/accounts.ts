import {
  judgeCode,
  mayTry,
  newSignInCode,
  TOKEN_IDLE_LIFETIME,
  TRY_LIMITS,
} from '@ayah-grove/core/community';
import { GOAL_MINUTES } from '@ayah-grove/core/input';
import { randomBelow, randomId } from '../standIns/random';
import { readLocalReceipt } from '../standIns/receipts';
import { refuse, type Handlers } from './handlers';
import { groupsOf, leave } from './membership';
import { moveToZone, userById, type Records, type UserRecord } from './records';

export function authenticate(records: Records, token: string | undefined, now: number): UserRecord {
  const held = records.tokens.find(other => other.token === token);
  if (!held || held.usedAt + TOKEN_IDLE_LIFETIME <= now) refuse('unauthorised');
  held.usedAt = now;
  return userById(records, held.userId);
}

function register(records: Records, email: string): UserRecord {
  const user: UserRecord = {
    profile: {
      id: randomId(),
      email,
      displayName: '',
      level: 'beginner',
      dailyGoalMin: GOAL_MINUTES.usual,
      leaderboardOptIn: false,
      premiumUntil: null,
    },
    timezone: 'UTC',
    uploads: [],
    wrongInvitesAt: [],
    transactionIds: [],
  };
  records.users.push(user);
  return user;
}

export const accountHandlers = {
  requestCode({ body: { email } }, { records, now, sendCode }) {
    const earlier = records.codeRequests.filter(sent => sent.email === email).map(({ at }) => at);
    if (!mayTry(earlier, TRY_LIMITS.codesPerAddress, now)) refuse('too_many_tries');
    const code = newSignInCode(randomBelow);
    records.codeRequests.push({ email, at: now });
    records.codes = [
      ...records.codes.filter(issued => issued.email !== email),
      { email, code, issuedAt: now, wrongTries: 0 },
    ];
    sendCode(email, code);
    return {};
  },

  signIn({ body: { email, code, timezone } }, { records, now }) {
    const issued = records.codes.find(other => other.email === email);
    const verdict = judgeCode(issued, issued?.code === code, now);
    if (issued && verdict === 'wrong_code') issued.wrongTries++;
    if (verdict !== 'accepted') refuse(verdict);
    records.codes = records.codes.filter(other => other !== issued);
    const user =
      records.users.find(({ profile }) => profile.email === email) ?? register(records, email);
    moveToZone(user, timezone);
    const token = randomId();
    records.tokens.push({ token, userId: user.profile.id, usedAt: now });
    return { token, profile: user.profile };
  },

  signOut(_, { records, token }) {
    records.tokens = records.tokens.filter(held => held.token !== token);
    return {};
  },

  getProfile: (_, { user }) => user.profile,

  updateProfile: ({ body }, { user }) => Object.assign(user.profile, body),

  deleteAccount(_, call) {
    const { records, user } = call;
    const { id, email } = user.profile;
    const ofOthers = (record: { fromId?: string; toId: string }): boolean =>
      record.fromId !== id && record.toId !== id;
    for (const group of groupsOf(call)) leave(group, call);
    records.users = records.users.filter(other => other !== user);
    records.codes = records.codes.filter(issued => issued.email !== email);
    records.codeRequests = records.codeRequests.filter(sent => sent.email !== email);
    records.tokens = records.tokens.filter(held => held.userId !== id);
    records.nudges = records.nudges.filter(ofOthers);
    records.messages = records.messages.filter(ofOthers);
    return {};
  },

  redeemReceipt({ body }, { records, now, user }) {
    const purchase = readLocalReceipt(body.receipt);
    if (!purchase || purchase.expiresAt <= now) refuse('invalid_receipt');
    const { transactionId, expiresAt } = purchase;
    const buyer = records.users.find(other => other.transactionIds.includes(transactionId));
    if (!buyer) user.transactionIds.push(transactionId);
    else if (buyer !== user) refuse('receipt_taken');
    user.profile.premiumUntil = Math.max(user.profile.premiumUntil ?? 0, expiresAt);
    return user.profile;
  },
} satisfies Partial<Handlers>;
