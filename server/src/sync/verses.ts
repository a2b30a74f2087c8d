import {
  applyAnswer,
  compareText,
  spansOf,
  startingState,
  type KnownMark,
  type Answer,
  type Session,
  type Work,
} from '@ayah-grove/core/progress';
import { verseId } from '@ayah-grove/core/structure';
import type { Db } from '../database/database';
import {
  attemptsAt,
  versesById,
  versesFirstAnsweredFrom,
  type Attempt,
  type StoredVerse,
} from './queries';

export const attemptsOf = (session: Session): (Attempt & Omit<Answer, 'mistakes'>)[] =>
  session.answers.map(({ surah, ayah, type, correct, answeredAt, date, mistakes }, position) => ({
    sessionId: session.id,
    position,
    verseId: verseId({ surah, ayah }),
    surah,
    ayah,
    type,
    correct,
    answeredAt,
    date,
    missedWords: mistakes.map(mistake => mistake.wordIndex),
  }));

const replayOrder = (a: Attempt, b: Attempt): number =>
  a.answeredAt - b.answeredAt || compareText(a.sessionId, b.sessionId) || a.position - b.position;

/** The answered verses whose starting point a newly arrived mark can move. */
async function versesUnder(db: Db, userId: string, marks: readonly KnownMark[]): Promise<number[]> {
  if (marks.length === 0) return [];
  const earliest = Math.min(...marks.map(mark => mark.markedAt));
  const spans = marks.flatMap(spansOf);
  return (await versesFirstAnsweredFrom(db, userId, earliest))
    .map(verse => verse.verseId)
    .filter(id => spans.some(({ first, last }) => id >= first && id <= last));
}

/**
 * The verses that new work changes. Answers later than all that a verse has seen are laid on its
 * row. Any other verse is replayed from its first answer, so the order of arrival never matters.
 */
export async function deriveVerses(
  db: Db,
  userId: string,
  work: Work,
  storedMarks: readonly KnownMark[],
): Promise<StoredVerse[]> {
  const added = work.sessions.flatMap(attemptsOf);
  const stored = await versesById(db, userId, [...new Set(added.map(attempt => attempt.verseId))]);
  const verses = new Map(stored.map(verse => [verseId(verse), verse]));

  const replayed = new Set(await versesUnder(db, userId, work.marks));
  for (const { verseId: id, answeredAt } of added) {
    if (answeredAt <= (verses.get(id)?.lastReviewedAt ?? -Infinity)) replayed.add(id);
  }
  for (const id of replayed) verses.delete(id);
  const attempts = [...(await attemptsAt(db, userId, [...replayed])), ...added].sort(replayOrder);

  const marks = [...storedMarks, ...work.marks];
  for (const { verseId: id, answeredAt, correct, missedWords } of attempts) {
    const before = verses.get(id);
    const answer = { answeredAt, correct, mistakes: missedWords.map(wordIndex => ({ wordIndex })) };
    verses.set(id, {
      ...applyAnswer(before ?? startingState(id, marks, answeredAt), answer),
      firstAnsweredAt: before?.firstAnsweredAt ?? answeredAt,
    });
  }
  return [...verses.values()];
}
