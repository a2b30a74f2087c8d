import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useStores } from './useStores';

/**
 * Counts study time while the screen is in front and the app in the foreground.
 * Returns the function to call on every touch or key.
 */
export function useActiveTime(): () => void {
  const { attend, touch } = useStores().study.getState();
  useFocusEffect(
    useCallback(() => {
      let leave: (() => void) | undefined = attend();
      const subscription = AppState.addEventListener('change', state => {
        leave?.();
        leave = state === 'active' ? attend() : undefined;
      });
      return () => {
        subscription.remove();
        leave?.();
      };
    }, [attend]),
  );
  return touch;
}
