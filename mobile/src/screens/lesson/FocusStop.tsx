import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFocusOn } from './useFocusOn';

/** Text that the focus is sent to, so that reading and tabbing go on from there. */
export function FocusStop({ on, style, ...rest }: ViewProps & { on: unknown }): ReactNode {
  return (
    <View {...rest} ref={useFocusOn(on)} accessible tabIndex={-1} style={[styles.quiet, style]} />
  );
}

// It is no control, so it shows no focus ring.
const styles = StyleSheet.create({ quiet: { outlineStyle: 'solid', outlineWidth: 0 } });
