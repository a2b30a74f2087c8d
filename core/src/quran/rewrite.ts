export type Rule = readonly [pattern: RegExp, replacement: string];

/** Applies the rules in order, each to the result of the one before. */
export function rewrite(text: string, rules: readonly Rule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
