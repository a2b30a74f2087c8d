import { HOUR } from '../progress';

/** Tries count against their limit for this long. */
export const TRY_WINDOW = HOUR;

export const TRY_LIMITS = {
  codesPerAddress: 5,
  /** A classroom behind one network address can all sign in, with a few resends each. */
  codesPerNetwork: 120,
  wrongInvites: 10,
} as const;

/** Whether one more try is allowed after the earlier ones, given as instants. */
export const mayTry = (earlier: readonly number[], limit: number, now: number): boolean =>
  earlier.filter(at => at > now - TRY_WINDOW).length < limit;
