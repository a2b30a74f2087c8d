import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../theme';
import { BrandBackdrop } from './BrandBackdrop';
import { Column } from './Layout';
import { Scroller } from './Scroller';
import { Pinned } from './Text';

interface Props {
  /** `night` and `forest` are dark in both themes: their text is `onBrand` or `shine`. */
  ground?: 'canvas' | 'night' | 'forest';
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** In place of a footer: as wide as the screen, and left to clear the home bar itself. */
  dock?: ReactNode;
  /** False where the child is a list that scrolls itself, with `useScrollProps()` spread on it. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: ScrollViewProps;
  children: ReactNode;
}

/** What makes a ScrollView or FlatList a screen's content: the column, gutters and keyboard. */
export function useScrollProps(): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps'
> {
  return {
    contentContainerStyle: useStyles().content,
    keyboardShouldPersistTaps: 'handled',
  };
}

/** The frame of every screen: safe areas, the column, scrolling and the keyboard. */
export function Screen({
  ground = 'canvas',
  header,
  footer,
  dock,
  scroll = true,
  scrollRef,
  scrollProps,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const route = useContext(NavigationRouteContext);
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    marginBottom: aboveTabs || dock ? 0 : insets.bottom,
  };
  return (
    <View
      role="main"
      testID={route && `screen-${route.name}`}
      style={[styles.fill, { backgroundColor: colours[ground] }]}
    >
      {ground !== 'canvas' && <BrandBackdrop ground={ground} />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.y}
        style={[styles.fill, safe]}
      >
        {header && (
          <Column style={styles.header}>
            <Pinned>{header}</Pinned>
          </Column>
        )}
        {scroll ? (
          <Scroller
            ref={scrollRef}
            {...scrollProps}
            contentContainerStyle={[
              styles.content,
              styles.spaced,
              scrollProps?.contentContainerStyle,
            ]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {dock ||
          (footer && (
            <Scroller bounces={false} style={styles.pinned}>
              <Column gap="sm" style={styles.footer}>
                <Pinned>{footer}</Pinned>
              </Column>
            </Scroller>
          ))}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  fill: { flex: 1 },
  header: { paddingTop: space.md, paddingBottom: space.sm },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  spaced: { gap: space.lg },
  // A tall footer scrolls too, rather than taking the whole screen.
  pinned: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  footer: { paddingTop: space.md, paddingBottom: space.lg },
}));
