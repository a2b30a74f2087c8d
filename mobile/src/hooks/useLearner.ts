import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import type { LearnerState } from '../store/learnerStore';
import { useStores } from './useStores';

const ignoreChanges = () => () => undefined;

/**
 * The learner's profile and progress, for a screen. A screen that is covered stops following them,
 * so that marking an answer never redraws Home or Insights beneath it.
 */
export function useLearner(): LearnerState {
  const { learner } = useStores();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) learner.getState().refreshTime();
  }, [focused, learner]);
  return useSyncExternalStore(focused ? learner.subscribe : ignoreChanges, learner.getState);
}
