import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, IconDisc, Stack, Text, Touchable } from '../../components';
import { themedStyles, useTheme } from '../../theme';

const LOOKS = {
  done: { fill: 'reward', icon: 'star', tone: 'onReward' },
  current: { fill: 'action', icon: 'play', tone: 'onSolid' },
  later: { fill: 'well', icon: 'book-outline', tone: 'inkSoft' },
} as const;

/** How far in from its side a disc's centre stands, as a share of the column. */
const SWING = 0.22;

// The line is drawn in fixed coordinates, so the discs must not swap sides on an Arabic phone.
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

/** Every step is equally high, which lets the list jump to any of them. */
export function useStepHeight(): number {
  const { fontScale, size } = useTheme();
  return Math.round(size.pathStep * Math.max(1, fontScale));
}

interface Props {
  index: number;
  isLast: boolean;
  stage: keyof typeof LOOKS;
  title: string;
  minutes: number;
  weakVerses: number;
  onPress: () => void;
}

/** One lesson's disc and caption, with its stretch of the dotted line. */
export function PathStep({
  index,
  isLast,
  stage,
  title,
  minutes,
  weakVerses,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours, largeText, size, space } = useTheme();
  const height = useStepHeight();
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.gutter;
  const haloRadius = size.pathDisc / 2 + space.sm;
  const inset = largeText ? haloRadius : width * SWING;
  const onLeft = index % 2 === 0;

  // Each step draws the whole curve to each neighbour and shows its own half, so the dots line up.
  const x = onLeft ? inset : width - inset;
  const curve = (from: number, to: number, y: number): string =>
    `M${from} ${y}C${from} ${y + height} ${to} ${y} ${to} ${y + height}`;
  const line =
    (index === 0 ? '' : curve(width - x, x, -height / 2)) +
    (isLast ? '' : curve(x, width - x, height / 2));

  const look = LOOKS[stage];
  const duration = t('learn.path.minutes', { count: minutes });
  const status = t(`learn.path.stage.${stage}`);
  const weak = weakVerses > 0 && t('learn.path.weak', { count: weakVerses });
  const words = !onLeft && styles.fromRight;
  return (
    <View
      style={[
        LEFT_TO_RIGHT,
        styles.step,
        { height, [onLeft ? 'paddingLeft' : 'paddingRight']: inset - haloRadius },
      ]}
    >
      {line !== '' && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            <Path
              d={line}
              fill="none"
              stroke={colours.edge}
              strokeWidth={space.xs}
              strokeLinecap="round"
              strokeDasharray={[size.hairline / 2, space.md]}
            />
          </Svg>
        </View>
      )}
      <Touchable
        label={[title, duration, status, weak].filter(Boolean).join('. ')}
        onPress={onPress}
        style={[styles.lesson, !onLeft && styles.mirrored]}
      >
        <View style={styles.halo}>
          {stage === 'current' && <View style={styles.glow} />}
          <View
            style={[
              styles.disc,
              { backgroundColor: colours[look.fill] },
              stage === 'later' && styles.outlined,
            ]}
          >
            <Icon name={look.icon} tone={look.tone} size="iconLarge" />
          </View>
          {weak && (
            <View style={styles.flag}>
              <IconDisc name="flag" size="tick" fill="slip" tone="onSolid" />
            </View>
          )}
        </View>
        <Stack fill gap="none">
          {stage === 'current' && (
            <Text variant="eyebrow" tone="actionInk" style={words}>
              {status}
            </Text>
          )}
          <Text variant="button" style={words}>
            {title}
          </Text>
          <Text variant="note" tone="inkSoft" style={words}>
            {duration}
          </Text>
          {weak && (
            <Text variant="tag" tone="slipInk" style={words}>
              {weak}
            </Text>
          )}
        </Stack>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  step: { justifyContent: 'center' },
  lesson: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.round },
  mirrored: { flexDirection: 'row-reverse' },
  fromRight: { textAlign: 'right' },
  halo: { padding: space.sm, borderRadius: radius.round, backgroundColor: colours.canvas },
  glow: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    backgroundColor: colours.action,
    opacity: 0.22,
  },
  disc: {
    width: size.pathDisc,
    height: size.pathDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: { borderWidth: size.outline, borderColor: colours.edge },
  flag: { position: 'absolute', top: 0, right: 0 },
}));
