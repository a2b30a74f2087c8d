import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme, type Tone } from '../theme';

interface Props {
  tone?: Tone;
  size?: 'small' | 'large';
}

export function Spinner({ tone = 'actionInk', size = 'small' }: Props): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colours[tone]} size={size} />;
}
