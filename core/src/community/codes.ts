import { INVITE_ALPHABET, INVITE_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '../contract/input';

/** Gives a whole number from 0 to just under `bound`, as Node's `randomInt` does. */
export type RandomBelow = (bound: number) => number;

const draw = (alphabet: string, length: number, randomBelow: RandomBelow): string =>
  Array.from({ length }, () => alphabet[randomBelow(alphabet.length)]).join('');

export const newInviteCode = (randomBelow: RandomBelow): string =>
  draw(INVITE_ALPHABET, INVITE_CODE_LENGTH, randomBelow);

export const newSignInCode = (randomBelow: RandomBelow): string =>
  draw('0123456789', SIGN_IN_CODE_LENGTH, randomBelow);
