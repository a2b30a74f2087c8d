import { MINUTE, utcDate } from '@ayah-grove/core/progress';
import type { Clock } from './services';

export const deviceClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  dateAt: at => utcDate(at - new Date(at).getTimezoneOffset() * MINUTE),
};
