import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { themedStyles, useTheme, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Words {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowWords({ label, detail, icon, tone }: Words): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'actionInk'} />}
      <Stack fill gap="none">
        <Text variant="button" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="note" tone="inkSoft">
            {detail}
          </Text>
        )}
      </Stack>
    </>
  );
}

interface ListRowProps extends Words {
  onPress?: () => void;
  /** The row opens another page or a sheet, and shows a chevron. */
  opens?: boolean;
}

export function ListRow({ onPress, opens, ...words }: ListRowProps): ReactNode {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <RowWords {...words} />
      </View>
    );
  }
  const label = words.detail === undefined ? words.label : `${words.label}, ${words.detail}`;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <RowWords {...words} />
      {opens && <Icon name="chevron-forward" tone="inkSoft" size="iconSmall" />}
    </Touchable>
  );
}

interface SwitchRowProps extends Words {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...words }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { motion, reducedMotion } = useTheme();
  return (
    <Touchable
      role="switch"
      label={words.label}
      accessibilityHint={words.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords {...words} />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[
            styles.thumb,
            value && styles.thumbOn,
            {
              transitionProperty: 'transform',
              transitionDuration: reducedMotion ? 0 : motion.fade,
            },
          ]}
        >
          {value && <Icon name="checkmark-sharp" tone="actionInk" size="iconSmall" />}
        </Animated.View>
      </View>
    </Touchable>
  );
}

/** Rows in one card with lines between them, under an optional eyebrow. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <Text variant="eyebrow" tone="inkSoft" heading={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.group}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  title: { paddingHorizontal: space.xs, paddingTop: space.sm },
  group: { padding: 0, gap: 0 },
  divided: { borderTopWidth: size.hairline, borderColor: colours.rule },
  track: {
    padding: space.xs - size.hairline,
    paddingRight: space.xs - size.hairline + space.gutter,
    borderRadius: radius.round,
    borderWidth: size.outline,
    borderColor: colours.edge,
    backgroundColor: colours.well,
  },
  trackOn: { borderColor: colours.action, backgroundColor: colours.action },
  thumb: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.edge,
  },
  thumbOn: { backgroundColor: colours.panel, transform: [{ translateX: space.gutter }] },
}));
