import { FREE_HISTORY_DAYS } from '@ayah-grove/core/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../components';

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
  const older = `${note} ${t('insights.free.older', { count: hidden })}`;
  const action = t('insights.free.action');
  return (
    <Touchable
      label={`${older} ${action}`}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.link}
    >
      <Text variant="note" tone="inkSoft">
        {older}{' '}
        <Text variant="tag" tone="actionInk">
          {action}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center' } });
