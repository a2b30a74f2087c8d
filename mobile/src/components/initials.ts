/** Keeps two Arabic initials from joining into a word. */
const NON_JOINER = '\u200C';

export function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, ...others.slice(-1)].map(([letter = '']) => letter.toUpperCase()).join(NON_JOINER);
}
