import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

/**
 * Moves the keyboard, or a phone's screen reader, to a view each time `occasion` takes a new
 * truthy value. Without it both lose their place when the control just pressed goes away.
 */
export function useFocusOn(occasion: unknown): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => {
    if (!occasion || !view.current) return;
    if (Platform.OS === 'web') view.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [occasion]);
  return view;
}
