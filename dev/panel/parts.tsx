import { radius, size, space } from '../../mobile/src/theme/measures';
import { palettes } from '../../mobile/src/theme/palette';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View, type PressableProps } from 'react-native';

/** The panel is dark in both themes and uses the system's font, so it never passes for the app. */
export const colours = palettes.dark;

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={text.title}>{title}</Text>
      {children}
    </View>
  );
}

interface KeyProps extends Omit<PressableProps, 'style'> {
  label: string;
  detail?: string;
}

export function Key({ label, detail, ...rest }: KeyProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.key, (pressed || rest['aria-checked']) && styles.lit]}
    >
      <Text style={text.strong}>{label}</Text>
      {detail !== undefined && <Text style={text.soft}>{detail}</Text>}
    </Pressable>
  );
}

export const text = StyleSheet.create({
  title: { color: colours.inkSoft, fontSize: 11, letterSpacing: 1, textTransform: 'uppercase' },
  plain: { color: colours.ink, fontSize: 14 },
  strong: { color: colours.ink, fontSize: 14, fontWeight: '600' },
  soft: { color: colours.inkSoft, fontSize: 12 },
  code: { color: colours.shine, fontSize: 18, fontWeight: '700', letterSpacing: 2 },
});

const styles = StyleSheet.create({
  section: { gap: space.sm },
  key: {
    minHeight: size.disc,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: size.hairline,
    borderColor: colours.rule,
    backgroundColor: colours.panel,
  },
  lit: { borderColor: colours.action, backgroundColor: colours.actionWash },
});
