import type { Scope } from '../quran/structure';
import { compareText } from './collections';

/** A surah or juz that the learner has opened. */
export interface Plan {
  scope: Scope;
  openedAt: number;
}

const scopeKey = (scope: Scope): string => `${scope.type}-${scope.number}`;

/** One plan a scope, the last opened first. */
export function latestPlans(plans: readonly Plan[]): Plan[] {
  const seen = new Set<string>();
  return [...plans]
    .sort((a, b) => b.openedAt - a.openedAt || compareText(scopeKey(a.scope), scopeKey(b.scope)))
    .filter(({ scope }) => !seen.has(scopeKey(scope)) && seen.add(scopeKey(scope)));
}
