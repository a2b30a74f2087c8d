import { wholeMinutes, XP, type DayActivity } from '@ayah-grove/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, Stack, Text } from '../../components';
import { formatNumber } from '../../i18n';
import { themedStyles, useTheme } from '../../theme';

/** The ring does not grow, so the text inside it can grow only this much. */
const RING_TEXT_GROWTH = 1.2;

interface Props {
  day: DayActivity;
  goal: number;
  streak: number;
}

function GoalRing({ day, goal }: Omit<Props, 'streak'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours, size } = useTheme();
  const met = day.metAt !== null;
  const minutes = wholeMinutes(day.seconds);
  const share = met ? 1 : Math.min(1, day.seconds / (goal * 60));
  const centre = size.ring / 2;
  const r = centre - size.ringStroke / 2;
  const circle = { cx: centre, cy: centre, r, fill: 'none', strokeWidth: size.ringStroke };
  const length = 2 * Math.PI * r;
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.goal.spoken', { minutes, count: goal })}
      style={styles.ring}
    >
      <Svg width={size.ring} height={size.ring} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colours.well} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={met ? colours.reward : colours.action}
            strokeLinecap="round"
            strokeDasharray={`${share * length} ${length}`}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <Text variant="title" maxFontSizeMultiplier={RING_TEXT_GROWTH}>
        {formatNumber(minutes)}
      </Text>
      <Text variant="note" tone="inkSoft" maxFontSizeMultiplier={RING_TEXT_GROWTH}>
        {t('home.goal.of', { count: goal })}
      </Text>
    </View>
  );
}

export function GoalCard({ day, goal, streak }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const met = day.metAt !== null;
  // A goal lowered below the minutes already done is met by the next moment of study.
  const left = Math.max(1, goal - wholeMinutes(day.seconds));
  const note = met ? 'metNote' : streak > 0 ? 'keepStreak' : 'startStreak';
  return (
    <Card style={styles.card}>
      <GoalRing day={day} goal={goal} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="eyebrow" tone={met ? 'rewardInk' : 'actionInk'} heading={2}>
          {t('home.goal.title')}
        </Text>
        <Text variant="heading">
          {met ? t('home.goal.met') : t('home.goal.left', { count: left })}
        </Text>
        <Text variant="note" tone="inkSoft">
          {t(`home.goal.${note}`, { xp: XP.goal })}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({ size, space, largeText }) => ({
  card: { flexDirection: largeText ? 'column' : 'row', alignItems: 'center', gap: space.lg },
  ring: { width: size.ring, height: size.ring, alignItems: 'center', justifyContent: 'center' },
  words: largeText ? { alignSelf: 'stretch' } : { flex: 1 },
}));
