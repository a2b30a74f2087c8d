import { addDays, type LocalDate } from '@ayah-grove/core/progress';
import { getSurah } from '@ayah-grove/core/quran';
import type { Scope, VerseRef } from '@ayah-grove/core/structure';
import { i18next } from './setup';

const { language, t } = i18next;

// Making a formatter is slow on a phone, so each is made once.
const whole = new Intl.NumberFormat(language);
const percent = new Intl.NumberFormat(language, { style: 'percent' });
const calendar = (parts: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(language, { ...parts, timeZone: 'UTC' });
const thisYear = calendar({ day: 'numeric', month: 'short' });
const otherYear = calendar({ day: 'numeric', month: 'short', year: 'numeric' });
const weekday = { short: calendar({ weekday: 'short' }), long: calendar({ weekday: 'long' }) };

export const formatNumber = (value: number): string => whole.format(value);

/** A share of 0 to 1. Only none reads as 0%, and only all as 100%. */
export const formatPercent = (share: number): string =>
  percent.format(share > 0 && share < 1 ? Math.min(Math.max(share, 0.01), 0.99) : share);

export function formatDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return t('common.today');
  if (date === addDays(today, -1)) return t('common.yesterday');
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return (sameYear ? thisYear : otherYear).format(Date.parse(date));
}

export const formatWeekday = (date: LocalDate, length: keyof typeof weekday): string =>
  weekday[length].format(Date.parse(date));

export const formatVerse = ({ surah, ayah }: VerseRef): string =>
  t('common.verseRef', { name: getSurah(surah).name, surah, ayah });

export const formatRange = ({ from, to }: { from: number; to: number }): string =>
  t(from === to ? 'common.verseOne' : 'common.verseRange', { from, to });

export const formatScope = ({ type, number }: Scope): string =>
  type === 'surah' ? getSurah(number).name : t('common.juz', { number });

export const arabicDigits = (value: number): string =>
  String(value).replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));

/** Keeps a name in any script from reordering the sentence around it. */
export const isolate = (name: string): string => `\u2068${name}\u2069`;
