import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Emblem, Stack, Text } from '../../../components';
import { useTheme } from '../../../theme';

const COUNTING_STEPS = 20;

function CountUp({ xp }: { xp: number }): ReactNode {
  const { t } = useTranslation();
  const { motion, reducedMotion } = useTheme();
  const [step, setStep] = useState(reducedMotion ? COUNTING_STEPS : 0);
  useEffect(() => {
    if (step === COUNTING_STEPS) return;
    const timer = setTimeout(() => setStep(step + 1), motion.fill / COUNTING_STEPS);
    return () => clearTimeout(timer);
  }, [step, motion]);
  return (
    <Stack accessible role="img" aria-label={t('lesson.xpGained', { count: xp })}>
      <Text variant="figure" tone="shine">
        {t('lesson.xpGained', { count: Math.round((xp * step) / COUNTING_STEPS) })}
      </Text>
    </Stack>
  );
}

export function Celebration({
  title,
  subject,
  xp,
}: {
  title: string;
  subject: string;
  xp: number;
}): ReactNode {
  const { space } = useTheme();
  const scale = useSharedValue(0.4);
  useEffect(() => scale.set(withSpring(1, { dampingRatio: 0.5 })), [scale]);
  const springing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Stack align="center" gap="sm" style={{ paddingTop: space.lg }}>
      <Animated.View style={springing}>
        <Emblem />
      </Animated.View>
      <Stack gap="none">
        <Text variant="title" tone="onBrand" heading={1} centred>
          {title}
        </Text>
        <Text tone="onBrand" centred>
          {subject}
        </Text>
      </Stack>
      <CountUp xp={xp} />
    </Stack>
  );
}
