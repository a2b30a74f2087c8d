import { LEVELS, type Level } from '@ayah-grove/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, RadioCard, type IconName } from '../../components';

const ICONS: Record<Level, IconName> = {
  beginner: 'leaf-outline',
  intermediate: 'book-outline',
  maintaining: 'ribbon-outline',
};

interface Props {
  value: Level;
  onChange: (level: Level) => void;
}

export function LevelPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceGroup stacked label={t('onboarding.level.label')}>
      {LEVELS.map(level => (
        <RadioCard
          key={level}
          icon={ICONS[level]}
          label={t(`onboarding.levels.${level}.name`)}
          detail={t(`onboarding.levels.${level}.detail`)}
          chosen={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </ChoiceGroup>
  );
}
