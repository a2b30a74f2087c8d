import type { Outcome } from '@ayah-grove/core/lesson';
import { useCallback, useEffect, useReducer } from 'react';

export interface AnswerHandlers {
  onTouch: () => void;
  onMarked: (outcome: Outcome) => void;
  /** The learner has seen the result and wants the next question. */
  onDone: () => void;
}

/** Runs one of core's answer reducers, counting each move as activity and reporting the mark. */
export function useAnswer<Answer extends { outcome?: Outcome }, Move>(
  reducer: (answer: Answer, move: Move) => Answer,
  start: Answer,
  { onTouch, onMarked }: AnswerHandlers,
): [Answer, (move: Move) => void] {
  const [answer, dispatch] = useReducer(reducer, start);
  const { outcome } = answer;
  useEffect(() => {
    if (outcome) onMarked(outcome);
  }, [outcome, onMarked]);

  const move = useCallback(
    (next: Move) => {
      onTouch();
      dispatch(next);
    },
    [onTouch],
  );
  return [answer, move];
}
