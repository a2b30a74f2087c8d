import { MINUTE, SECOND } from './calendar';

const IDLE_AFTER = 2 * MINUTE;

/** Counts active time on a monotonic clock. It pauses two minutes after the last touch. */
export interface Stopwatch {
  countedTo: number;
  touchedAt: number;
}

interface Reading {
  stopwatch: Stopwatch;
  /** Whole seconds since the last reading. The fraction left over goes into the next one. */
  seconds: number;
  /** How long ago the last of those seconds ended. */
  endedAgo: number;
}

export const startStopwatch = (now: number): Stopwatch => ({ countedTo: now, touchedAt: now });

export function readStopwatch(stopwatch: Stopwatch, now: number, touched: boolean): Reading {
  const activeTo = Math.min(now, stopwatch.touchedAt + IDLE_AFTER);
  const seconds = Math.max(0, Math.floor((activeTo - stopwatch.countedTo) / SECOND));
  const countedTo = stopwatch.countedTo + seconds * SECOND;
  return {
    seconds,
    endedAgo: Math.round(now - countedTo),
    stopwatch: touched
      ? { countedTo: countedTo + (now - activeTo), touchedAt: now }
      : { countedTo, touchedAt: stopwatch.touchedAt },
  };
}
