import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../theme';
import { Scroller } from './Scroller';
import { GrowthLimit } from './Text';

export interface OverlayProps {
  visible: boolean;
  title: string;
  /** Called for the close button, a tap outside, Android's back and Escape. */
  onClose: () => void;
  /** Called on iOS once it has left the screen. */
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A panel over the dimmed screen, which holds the focus and keeps clear of the keyboard. */
export function Overlay({
  place,
  title,
  onClose,
  children,
  ...modal
}: OverlayProps & { place: 'centre' | 'bottom' }): ReactNode {
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const clear =
    place === 'bottom'
      ? { marginTop: insets.top + space.xl, paddingBottom: insets.bottom }
      : { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg };
  return (
    <Modal
      {...modal}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, styles[place]]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, styles[`${place}Panel`], clear]}
        >
          <Scroller bounces={false} contentContainerStyle={styles.content}>
            {/* A menu opened from a pinned header is not pinned itself. */}
            <GrowthLimit value={undefined}>{children}</GrowthLimit>
          </Scroller>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours, lift, radius, size, space }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colours.scrim },
  centre: { justifyContent: 'center', paddingHorizontal: space.gutter },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colours.panel,
    ...lift.card,
  },
  centrePanel: { maxWidth: size.dialog },
  bottomPanel: {
    maxWidth: size.column,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  content: { padding: space.gutter, gap: space.lg },
}));
