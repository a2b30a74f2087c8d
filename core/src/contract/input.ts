// The rules for what people type. Forms call them directly and the server through its schemas.

export const DISPLAY_NAME_LENGTH = { min: 2, max: 24 } as const;
export const GROUP_NAME_LENGTH = { min: 3, max: 40 } as const;
export const GOAL_MINUTES = { min: 5, max: 120, usual: 10 } as const;
export const SIGN_IN_CODE_LENGTH = 8;
export const INVITE_CODE_LENGTH = 8;
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const GROUP_LIMITS = { members: 50, perUser: 10 } as const;

export type InputProblem =
  'email' | 'signInCode' | 'displayName' | 'groupName' | 'goal' | 'inviteCode';

export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problem: InputProblem };

const verdict = <Value>(holds: boolean, value: Value, problem: InputProblem): Parsed<Value> =>
  holds ? { ok: true, value } : { ok: false, problem };

/** Arabic, Persian and full-width digits as 0–9. Each of these blocks starts at a multiple of 16. */
export const latinDigits = (text: string): string =>
  text.replace(/[٠-٩۰-۹０-９]/g, digit => String(digit.charCodeAt(0) % 16));

/** Drops the direction marks and other unseen characters that come along with pasted text. */
const visible = (text: string): string =>
  latinDigits(text)
    .replace(/\p{Cf}/gu, '')
    .trim();

const ungrouped = (text: string): string => visible(text).replace(/[\s\p{Pd}]/gu, '');

const ADDRESS =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z][a-z\d-]+$/;
const LONGEST_ADDRESS = 254;

export function parseEmail(text: string): Parsed<string> {
  const address = visible(text).toLowerCase();
  return verdict(address.length <= LONGEST_ADDRESS && ADDRESS.test(address), address, 'email');
}

export function parseSignInCode(text: string): Parsed<string> {
  const code = ungrouped(text);
  return verdict(code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code), code, 'signInCode');
}

export function parseGoal(text: string): Parsed<number> {
  const digits = visible(text);
  const minutes = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return verdict(minutes >= GOAL_MINUTES.min && minutes <= GOAL_MINUTES.max, minutes, 'goal');
}

/** Takes a code however it is spaced or cased, or any text that holds an invite link. */
export function parseInviteCode(text: string): Parsed<string> {
  const code = ungrouped(/join\/([\w-]+)/i.exec(text)?.[1] ?? text).toUpperCase();
  const holds = code.length === INVITE_CODE_LENGTH && /^[A-Z\d]+$/.test(code);
  return verdict(holds, code, 'inviteCode');
}

// The joiners U+200C and U+200D stay: Persian names and emoji need them.
const cleanName = (text: string): string =>
  text
    .replace(/[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF]/g, '')
    .replace(/\s/g, ' ')
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .replace(/ +/g, ' ')
    .trim();

/** A name's length as a reader counts it: vowel marks and the parts of one emoji add nothing. */
export function nameLength(text: string): number {
  const attached = /\u200D\p{Extended_Pictographic}|[\p{M}\p{Cf}\p{Emoji_Modifier}]/gu;
  const flag = /\p{Regional_Indicator}{2}/gu;
  return [...cleanName(text).replace(attached, '').replace(flag, '.').trim()].length;
}

/** Room for a family emoji in every place, yet not for an endless stack of marks. */
const CODE_UNITS_A_CHARACTER = 11;

function parseName(
  text: string,
  { min, max }: { min: number; max: number },
  problem: InputProblem,
): Parsed<string> {
  const name = cleanName(text);
  const length = nameLength(name);
  const holds = length >= min && length <= max && name.length <= length * CODE_UNITS_A_CHARACTER;
  return verdict(holds, name, problem);
}

export const parseDisplayName = (text: string): Parsed<string> =>
  parseName(text, DISPLAY_NAME_LENGTH, 'displayName');

export const parseGroupName = (text: string): Parsed<string> =>
  parseName(text, GROUP_NAME_LENGTH, 'groupName');
