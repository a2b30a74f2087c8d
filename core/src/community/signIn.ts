import { DAY, MINUTE } from '../progress';

export const SIGN_IN_CODE = { lifetime: 10 * MINUTE, tries: 5 } as const;

/** A token unused for this long stops working. */
export const TOKEN_IDLE_LIFETIME = 180 * DAY;

/** An address has one code at a time. Asking again replaces it, and signing in removes it. */
export interface IssuedCode {
  issuedAt: number;
  wrongTries: number;
}

/** A code that is absent, old or out of tries reads as expired: the cure for each is a new one. */
export function judgeCode(
  issued: IssuedCode | undefined,
  matches: boolean,
  now: number,
): 'accepted' | 'wrong_code' | 'expired_code' {
  const live =
    issued !== undefined &&
    now < issued.issuedAt + SIGN_IN_CODE.lifetime &&
    issued.wrongTries < SIGN_IN_CODE.tries;
  if (!live) return 'expired_code';
  return matches ? 'accepted' : 'wrong_code';
}
