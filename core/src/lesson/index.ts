export type { Outcome } from '../progress';
export { expandToBoundaries } from './boundaries';
export { verseBefore } from './cue';
export { lessonMinutes, revisionSeconds } from './estimates';
export { moveGapAnswer, openGaps, startGapAnswer, type GapAnswer, type GapMove } from './gapAnswer';
export { lessonAt, lessonsOf, versesOf, type Lesson } from './lessons';
export { outcomeOf } from './marking';
export type { Gap, GapQuestion, Question, TileQuestion } from './question';
export { isRunFinished, lessonQuestions, nextQuestion, runShare, type Run } from './run';
export {
  mistakeIn,
  moveTileAnswer,
  phraseOf,
  startTileAnswer,
  tilesToGo,
  type TileAnswer,
  type TileMove,
} from './tileAnswer';
