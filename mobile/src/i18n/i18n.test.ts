import { REFUSALS, type RefusalCode } from '@ayah-grove/core/endpoints';
import { describe, expect, it } from 'vitest';
import {
  arabicDigits,
  failureMessage,
  formatDate,
  formatPercent,
  formatRange,
  formatVerse,
  formatWeekday,
  inputMessage,
} from '.';

describe('formats', () => {
  it.each([
    ['2027-03-01', 'Today'],
    ['2027-02-28', 'Yesterday'],
    ['2027-01-05', '5 Jan'],
    ['2026-12-31', '31 Dec 2026'],
  ])('words %s as %s', (date, words) => {
    expect(formatDate(date, '2027-03-01')).toBe(words);
  });

  it('never rounds a share to none or to all', () => {
    expect([0, 1 / 286, 0.5, 285 / 286, 1].map(formatPercent)).toEqual([
      '0%',
      '1%',
      '50%',
      '99%',
      '100%',
    ]);
  });

  it('names days, verses and ranges', () => {
    expect(formatWeekday('2027-03-01', 'long')).toBe('Monday');
    expect(formatVerse({ surah: 1, ayah: 2 })).toBe('Al-Fatihah 1:2');
    expect([formatRange({ from: 1, to: 4 }), formatRange({ from: 9, to: 9 })]).toEqual([
      'Verses 1–4',
      'Verse 9',
    ]);
  });

  it('keeps the digits of a verse number in order', () => {
    expect([10, 255].map(arabicDigits)).toEqual(['\u0661\u0660', '\u0662\u0665\u0665']);
  });
});

describe('messages', () => {
  it('quotes the limits that the rules hold', () => {
    expect(inputMessage('goal')).toBe('Choose a goal from 5 to 120 minutes.');
    expect(inputMessage('displayName')).toBe('Use 2 to 24 characters.');
    expect(failureMessage('group_full')).toContain('50');
  });

  it.each(Object.keys(REFUSALS))('has a finished sentence for %s', code => {
    expect(failureMessage(code as RefusalCode)).toMatch(/^[A-Z][^{_]+$/);
  });
});
