import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../components';
import { themedStyles, useTheme } from '../../../theme';
import { Appear } from '../Appear';

interface Props {
  ground?: 'panel' | 'actionWash' | 'slipWash';
  testID?: string;
  /** The line at the top and the button at the foot. Whatever lies between scrolls if it must. */
  heading: ReactNode;
  button: ReactNode;
  children?: ReactNode;
}

/** Leaves a line or two of the verse in view on the smallest phone. */
const MOST_OF_SCREEN = 0.6;

/** The foot of an exercise. However long the verse, the answer stays under the thumb. */
export function Dock({ ground = 'panel', testID, heading, button, children }: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MOST_OF_SCREEN;
  const isFeedback = ground !== 'panel';
  const sheet = {
    testID,
    style: [styles.dock, { backgroundColor: colours[ground], paddingBottom: bottom, maxHeight }],
    children: (
      <>
        <Column>{heading}</Column>
        {children && (
          <ScrollView
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            tabIndex={isFeedback ? 0 : undefined}
            style={styles.middle}
          >
            <Column gap="sm" style={styles.content}>
              {children}
            </Column>
          </ScrollView>
        )}
        <Column style={styles.foot}>{button}</Column>
      </>
    ),
  };
  return isFeedback ? <Appear by="rise" {...sheet} /> : <View {...sheet} />;
}

const useStyles = themedStyles(({ radius, space }) => ({
  dock: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  middle: { flexGrow: 0 },
  content: { paddingVertical: space.xs },
  foot: { paddingTop: space.sm, paddingBottom: space.lg },
}));
