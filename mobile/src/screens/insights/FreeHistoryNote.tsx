import { FREE_HISTORY_DAYS } from '@ayah-grove/core/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../components';

/** Tells a free user how far back they see. Premium is named only when it would show more. */
export function FreeHistoryNote({ hidden }: { hidden: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const note = t('insights.free.note', { days: FREE_HISTORY_DAYS });
  if (hidden === 0) {
    return (
      <Text variant="note" tone="inkSoft">
        {note}
      </Text>
    );
  }
  return (
    <Notice
      icon="time-outline"
      text={`${note} ${t('insights.free.older', { count: hidden })}`}
      action={{ label: t('insights.free.action'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
