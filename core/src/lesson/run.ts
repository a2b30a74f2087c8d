import type { Level, Outcome, RevisionTarget } from '../progress';
import { verseId } from '../quran/structure';
import { questionsFor, STEPS, type Ask, type Step } from './ladder';
import { versesOf, type Lesson } from './lessons';
import type { Question } from './question';

/** A lesson or revision under way. It is plain JSON: every question is rebuilt from it. */
export type Run = { id: string; seed: number; level: Level; outcomes: Outcome[] } & (
  { kind: 'lesson'; lesson: Lesson } | { kind: 'revision'; targets: RevisionTarget[] }
);

const MOST_REPLAYS = 2;

/** Every verse climbs one step before any climbs the next, which keeps a verse's turns apart. */
const lessonAsks = (lesson: Lesson): Ask[] =>
  STEPS.flatMap(step => versesOf(lesson).map(ref => ({ ...ref, step, aim: [] })));

/** The top steps of the ladder, so that a verse's last question is always the whole verse. */
export const stepsOf = ({ asks }: RevisionTarget): Step[] => STEPS.slice(-asks);

/** Keeps the targets' order, with each verse's turns spread evenly over the revision. */
function revisionAsks(targets: RevisionTarget[]): Ask[] {
  const placed = targets.flatMap(target => {
    const { surah, ayah, asks, missedWords } = target;
    const peers = targets.filter(other => other.asks === asks);
    return stepsOf(target).map((step, turn) => ({
      place: (turn + peers.indexOf(target) / peers.length) / asks,
      ask: { surah, ayah, step, aim: missedWords },
    }));
  });
  return placed.sort((a, b) => a.place - b.place).map(({ ask }) => ask);
}

/** The planned questions, then one more for each miss so far. */
function asksOf(run: Run): Ask[] {
  const asks = run.kind === 'lesson' ? lessonAsks(run.lesson) : revisionAsks(run.targets);
  // In a revision a verse must end on Complete the Verse, so that no lucky pick clears it.
  const step = run.kind === 'lesson' ? 'missed_words' : 'missed_phrases';
  const replays = new Map<number, number>();
  for (const { surah, ayah, mistakes } of run.outcomes) {
    const id = verseId({ surah, ayah });
    const sofar = replays.get(id) ?? 0;
    if (mistakes.length === 0 || sofar === MOST_REPLAYS) continue;
    replays.set(id, sofar + 1);
    asks.push({ surah, ayah, step, aim: mistakes.map(mistake => mistake.wordIndex) });
  }
  return asks;
}

/** The questions of a lesson in which nothing is missed. */
export function lessonQuestions(
  lesson: Lesson,
  setting: { level: Level; seed: number },
): Question[] {
  const asks = lessonAsks(lesson);
  const ladders = versesOf(lesson).map(ref =>
    questionsFor(ref, asks, { ...setting, kind: 'lesson' }),
  );
  return asks.flatMap(({ ayah }) => ladders[ayah - lesson.from]?.shift() ?? []);
}

/** The first unanswered question, or nothing once the run is finished. */
export function nextQuestion(run: Run): Question | undefined {
  const asks = asksOf(run).slice(0, run.outcomes.length + 1);
  const next = asks[run.outcomes.length];
  return next && questionsFor(next, asks, run).pop();
}

/** How far the run has come, from 0 to 1. An answer adds at most one question, so it never falls. */
export const runShare = (run: Run): number => run.outcomes.length / (asksOf(run).length || 1);

export const isRunFinished = (run: Run): boolean => run.outcomes.length >= asksOf(run).length;
