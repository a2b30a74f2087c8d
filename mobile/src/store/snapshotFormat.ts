// The snapshot as stored: rows without field names, in parts small enough to rewrite one by one.
import {
  applyChanges,
  memoise,
  NO_PROGRESS,
  type Changes,
  type DayActivity,
  type Mistake,
  type Progress,
  type VerseProgress,
} from '@ayah-grove/core/progress';
import type { Part } from '../services/vault';

export const SNAPSHOT = 'snapshot/';
const TOTALS = `${SNAPSHOT}totals`;

function table<Row extends object>(
  name: string,
  rowsAPart: number,
  columns: readonly (keyof Row)[],
) {
  const prefix = `${SNAPSHOT}${name}/`;
  return {
    partsOf: (rows: readonly (Row | undefined)[]): [string, Part][] =>
      Array.from({ length: Math.ceil(rows.length / rowsAPart) }, (_, place): [string, Part] => {
        const items = rows.slice(place * rowsAPart, (place + 1) * rowsAPart);
        const toJSON = () => items.flatMap(row => (row ? [columns.map(key => row[key])] : []));
        return [prefix + place, { items, toJSON }];
      }).filter(([, part]) => part.items.some(Boolean)),

    rowsIn: (values: ReadonlyMap<string, unknown>): Row[] =>
      [...values]
        .filter(([key]) => key.startsWith(prefix))
        .flatMap(([, rows]) => rows as unknown[][])
        .map(cells => {
          const row = {} as Record<keyof Row, unknown>;
          columns.forEach((key, place) => (row[key] = cells[place]));
          return row as Row;
        }),
  };
}

const verses = table<VerseProgress>('verses', 128, [
  'surah',
  'ayah',
  'state',
  'correctStreak',
  'mistakeCount',
  'wordMisses',
  'lastReviewedAt',
  'lastMistakeAt',
  'memorisedAt',
  'nextDueAt',
]);
const days = table<DayActivity>('days', 256, ['date', 'seconds', 'xp', 'lessons', 'metAt']);
const mistakes = table<Mistake>('mistakes', 2500, [
  'surah',
  'ayah',
  'wordIndex',
  'expected',
  'given',
  'type',
  'createdAt',
]);

type Totals = Pick<Changes, 'marks' | 'plans' | 'totalXp' | 'streak'>;

/** A part that holds an object, and changes when one of its fields does. */
export const recordPart = (record: object): Part => ({
  items: Object.values(record),
  toJSON: () => record,
});

export const snapshotParts = memoise((snapshot: Progress): [string, Part][] => {
  const { marks, plans, totalXp, streak } = snapshot;
  return [
    [TOTALS, recordPart({ marks, plans, totalXp, streak } satisfies Totals)],
    ...verses.partsOf(snapshot.answered),
    ...days.partsOf(snapshot.days),
    ...mistakes.partsOf(snapshot.mistakes),
  ];
});

export function readSnapshot(values: ReadonlyMap<string, unknown>): Progress | undefined {
  const totals = values.get(TOTALS) as Totals | undefined;
  return (
    totals &&
    applyChanges(NO_PROGRESS, {
      ...totals,
      verses: verses.rowsIn(values),
      days: days.rowsIn(values),
      mistakes: mistakes.rowsIn(values),
    })
  );
}
