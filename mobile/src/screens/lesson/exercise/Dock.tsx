import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconDisc, Pinned } from '../../../components';
import { themedStyles, useTheme } from '../../../theme';
import { Appear } from '../Appear';

/** Scrolls if it must, and then shows that there is more: a hidden tile would seem to be missing. */
function Middle({ isText, children }: { isText: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { space } = useTheme();
  const extent = useRef({ content: 0, room: Infinity, offset: 0 });
  const [hasMore, setHasMore] = useState(false);
  function note(change: Partial<typeof extent.current>): void {
    const { content, room, offset } = Object.assign(extent.current, change);
    setHasMore(content - room - offset > space.md);
  }
  return (
    <View style={styles.shrinking}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={isText ? 0 : undefined}
        scrollEventThrottle={100}
        onLayout={event => note({ room: event.nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => note({ content })}
        onScroll={event => note({ offset: event.nativeEvent.contentOffset.y })}
      >
        <Column gap="sm" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <IconDisc name="chevron-down" size="tick" fill="action" tone="onSolid" />
        </View>
      )}
    </View>
  );
}

interface Props {
  ground?: 'panel' | 'actionWash' | 'slipWash';
  testID?: string;
  heading: ReactNode;
  button: ReactNode;
  children?: ReactNode;
}

/** The foot of an exercise. However long the verse, the answer stays under the thumb. */
export function Dock({ ground = 'panel', testID, heading, button, children }: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isFeedback = ground !== 'panel';
  const fill = { backgroundColor: colours[ground], paddingBottom: bottom };
  const inside = (
    <>
      <Column>
        <Pinned>{heading}</Pinned>
      </Column>
      {children && <Middle isText={isFeedback}>{children}</Middle>}
      <Column style={styles.foot}>
        <Pinned>{button}</Pinned>
      </Column>
    </>
  );
  return isFeedback ? (
    <Appear
      by="rise"
      testID={testID}
      style={[styles.shrinking, styles.dock, styles.feedback, fill]}
    >
      {inside}
    </Appear>
  ) : (
    <View style={[styles.shrinking, styles.dock, fill]}>{inside}</View>
  );
}

const useStyles = themedStyles(({ lift, radius, space }) => ({
  shrinking: { flexShrink: 1 },
  dock: {
    ...lift.card,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  feedback: { maxHeight: '60%' },
  content: { paddingVertical: space.xs },
  more: { position: 'absolute', right: space.xs, bottom: 0, pointerEvents: 'none' },
  foot: { paddingTop: space.sm, paddingBottom: space.lg },
}));
