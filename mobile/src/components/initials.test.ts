import { expect, it } from 'vitest';
import { initialsOf } from './initials';

it.each([
  ['amina', 'A'],
  ['Yusuf ibn Ali', 'Y\u200CA'],
  ['عمر محمد', 'ع\u200Cم'],
  ['🌙 Noor', '🌙\u200CN'],
  ['', ''],
])('takes the initials of "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
