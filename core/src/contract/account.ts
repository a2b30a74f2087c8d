import { z } from 'zod';
import { LEVELS } from '../progress';
import { displayName, done, email, goalMin, id, instant, signInCode, timezone } from './fields';

export const profile = z.object({
  id,
  email: z.string(),
  displayName: z.string().describe('Empty until onboarding is done'),
  level: z.enum(LEVELS),
  dailyGoalMin: goalMin,
  leaderboardOptIn: z.boolean(),
  premiumUntil: instant.nullable(),
});

const profileEdit = z
  .strictObject({
    displayName,
    level: z.enum(LEVELS),
    dailyGoalMin: goalMin,
    leaderboardOptIn: z.boolean(),
  })
  .partial();

export type Profile = z.infer<typeof profile>;
export type ProfileEdit = z.infer<typeof profileEdit>;

export const accountRoutes = {
  requestCode: {
    summary: 'Mail a sign-in code to an address',
    public: true,
    body: z.object({ email }),
    reply: done,
  },
  signIn: {
    summary: 'Trade a code for a session token',
    public: true,
    body: z.object({ email, code: signInCode, timezone: timezone.optional() }),
    reply: z.object({ token: z.string(), profile }),
  },
  signOut: { summary: 'Revoke the token', reply: done },
  getProfile: { summary: 'Read the profile', reply: profile },
  updateProfile: { summary: 'Change the profile', body: profileEdit, reply: profile },
  deleteAccount: { summary: 'Delete the account and all its records', reply: done },
  redeemReceipt: {
    summary: "Turn a store's receipt into premium",
    body: z.object({ receipt: z.string().min(1).max(32_000) }),
    reply: profile,
  },
} as const;
