import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { useTheme } from '../theme';

/** How a focused field or a new error asks to be kept in view, or with null to be let go. */
export const KeepInView = createContext<(field: View | null) => void>(() => undefined);

// React Native documents this method and leaves it out of its types.
type Instance = ScrollView & { getInnerViewRef(): View };

/** A scroll view that keeps the focused field, with its error, in the room a keyboard leaves. */
export function Scroller({
  ref,
  onLayout,
  children,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { space } = useTheme();
  const scroller = useRef<Instance>(null);
  const focused = useRef<View>(null);
  const room = useRef(Infinity);
  useImperativeHandle(ref, () => scroller.current as Instance, []);

  const keep = useCallback(
    (field: View | null) => {
      focused.current = field;
      if (!scroller.current) return;
      field?.measureLayout(scroller.current.getInnerViewRef(), (_left, top, _width, height) => {
        const hidden = top + height + space.sm - room.current;
        if (hidden > 0) scroller.current?.scrollTo({ y: hidden, animated: false });
      });
    },
    [space],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...rest}
      onLayout={event => {
        room.current = event.nativeEvent.layout.height;
        keep(focused.current);
        onLayout?.(event);
      }}
    >
      <KeepInView value={keep}>{children}</KeepInView>
    </ScrollView>
  );
}
