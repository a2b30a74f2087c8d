import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { themedStyles, useTheme } from '../theme';
import { IconDisc, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The fill and outline of anything that can be chosen. */
export function useChoiceStyle(chosen: boolean): ViewStyle {
  const styles = useStyles();
  return chosen ? styles.chosen : styles.open;
}

/** The tick of a chosen item, or the ring that waits for it. */
export function Tick({ chosen }: { chosen: boolean }): ReactNode {
  const styles = useStyles();
  if (!chosen) return <View style={styles.ring} />;
  return <IconDisc name="checkmark-sharp" size="tick" fill="action" tone="onSolid" />;
}

interface GroupProps {
  label: string;
  /** One below another, for cards. Pills sit in a wrapping row. */
  stacked?: boolean;
  children: ReactNode;
}

export function ChoiceGroup({ label, stacked, children }: GroupProps): ReactNode {
  const group = { role: 'radiogroup', 'aria-label': label, children } as const;
  return stacked ? <Stack {...group} /> : <Row wrap gap="sm" {...group} />;
}

interface RadioCardProps {
  icon: IconName;
  label: string;
  detail: string;
  chosen: boolean;
  onPress: () => void;
}

export function RadioCard({ icon, label, detail, chosen, onPress }: RadioCardProps): ReactNode {
  const styles = useStyles();
  const choice = useChoiceStyle(chosen);
  const { largeText } = useTheme();
  return (
    <Touchable
      role="radio"
      label={`${label}. ${detail}`}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, choice]}
    >
      {!largeText && <IconDisc name={icon} fill={chosen ? 'panel' : 'actionWash'} />}
      <Stack fill gap="none">
        <Text variant="button">{label}</Text>
        <Text variant="note" tone="inkSoft">
          {detail}
        </Text>
      </Stack>
      <Tick chosen={chosen} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  open: { backgroundColor: colours.panel, borderWidth: size.outline, borderColor: colours.edge },
  chosen: {
    backgroundColor: colours.actionWash,
    borderWidth: size.outline,
    borderColor: colours.action,
  },
  ring: {
    width: size.tick,
    height: size.tick,
    borderRadius: radius.round,
    borderWidth: size.outline,
    borderColor: colours.edge,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
}));
