import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isolate } from '../i18n';
import { Text, type TextProps } from './Text';

/** A name that somebody typed, in any script, lined up with the text around it. */
export function Name({ children, style, ...rest }: TextProps & { children: string }): ReactNode {
  return (
    <Text variant="button" {...rest} style={[styles.name, style]}>
      {isolate(children)}
    </Text>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
