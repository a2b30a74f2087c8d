import { z } from 'zod';
import { JUZ_COUNT, SURAH_COUNT } from '../quran/structure';
import {
  DISPLAY_NAME_LENGTH,
  GOAL_MINUTES,
  GROUP_NAME_LENGTH,
  INVITE_CODE_LENGTH,
  parseDisplayName,
  parseEmail,
  parseGroupName,
  parseInviteCode,
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
  type Parsed,
} from './input';

const LONGEST_TYPED_TEXT = 1000;

const typed = (parse: (text: string) => Parsed<string>, rule: string) =>
  z
    .string()
    .max(LONGEST_TYPED_TEXT, rule)
    .describe(rule)
    .transform((text, context) => {
      const parsed = parse(text);
      if (parsed.ok) return parsed.value;
      context.addIssue(rule);
      return z.NEVER;
    });

const between = ({ min, max }: { min: number; max: number }): string => `${min} to ${max}`;

export const email = typed(parseEmail, 'An e-mail address looks like name@example.com');
export const signInCode = typed(parseSignInCode, `A code has ${SIGN_IN_CODE_LENGTH} digits`);
export const inviteCode = typed(
  parseInviteCode,
  `An invite code has ${INVITE_CODE_LENGTH} letters and digits`,
);
export const displayName = typed(
  parseDisplayName,
  `A display name has ${between(DISPLAY_NAME_LENGTH)} characters`,
);
export const groupName = typed(
  parseGroupName,
  `A group name has ${between(GROUP_NAME_LENGTH)} characters`,
);

export const goalMin = z
  .int(`A daily goal is ${between(GOAL_MINUTES)} whole minutes`)
  .min(GOAL_MINUTES.min)
  .max(GOAL_MINUTES.max);

export const id = z.uuid().toLowerCase();
export const count = z.int().min(0);
export const instant = count.max(Date.UTC(9999, 0)).describe('Milliseconds since 1970, UTC');
export const date = z.iso.date();

export const timezone = z
  .string()
  .max(64)
  .describe('An IANA zone. One the server does not know leaves the stored zone as it is');

export const scope = z.discriminatedUnion('type', [
  z.object({ type: z.literal('surah'), number: z.int().min(1).max(SURAH_COUNT) }),
  z.object({ type: z.literal('juz'), number: z.int().min(1).max(JUZ_COUNT) }),
]);

export const SCOPE_COUNT = SURAH_COUNT + JUZ_COUNT;

/** The reply of a call that has nothing to tell. */
export const done = z.object({});
