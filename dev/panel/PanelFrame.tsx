import { size, space } from '../../mobile/src/theme/measures';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { DemoPerson } from '../accounts/family';
import { Controls, EventLine } from './Controls';
import { usePanel } from './panelStore';
import { colours, Key, text } from './parts';

const SIDE_WIDTH = 300;

interface Props {
  onSignIn: (person: DemoPerson) => void;
  children: ReactNode;
}

/** Puts the panel beside the app, or in a narrow window below it. It never lies over the app. */
export function PanelFrame({ onSignIn, children }: Props): ReactNode {
  const wide = useWindowDimensions().width >= size.column + SIDE_WIDTH;
  const [open, setOpen] = useState(false);
  const latest = usePanel(state => state.events[0]);
  return (
    <View style={[styles.fill, wide && styles.sideBySide]}>
      <View style={styles.fill}>{children}</View>
      <View
        role="complementary"
        aria-label="Development panel"
        style={[styles.panel, wide ? styles.beside : styles.below]}
      >
        <View style={styles.bar}>
          <View style={styles.fill}>
            {latest && !wide ? (
              <EventLine event={latest} lines={1} />
            ) : (
              <Text style={text.strong}>Development panel</Text>
            )}
          </View>
          {!wide && (
            <Key
              label={open ? 'Hide panel' : 'Show panel'}
              aria-expanded={open}
              onPress={() => setOpen(!open)}
            />
          )}
        </View>
        {(wide || open) && (
          <Controls
            onSignIn={person => {
              setOpen(false);
              onSignIn(person);
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  panel: { backgroundColor: colours.night, borderColor: colours.gilt },
  beside: {
    width: SIDE_WIDTH,
    paddingTop: initialWindowMetrics?.insets.top,
    borderLeftWidth: size.hairline,
  },
  below: {
    maxHeight: '45%',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    borderTopWidth: size.hairline,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
  },
});
