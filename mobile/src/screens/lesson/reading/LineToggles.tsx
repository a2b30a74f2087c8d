import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoicePill, Row, Stack, Text, useAnnouncement } from '../../../components';
import { usePreferences, useSlice } from '../../../hooks/useStores';

const LINES = ['showArabic', 'showTransliteration', 'showTranslation'] as const;

export function LineToggles({ onTouch }: { onTouch: () => void }): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const change = useSlice('preferences', state => state.change);
  const [refused, setRefused] = useState(false);
  const refusal = refused ? t('lesson.lines.keepOne') : undefined;
  useAnnouncement(refusal);
  return (
    <Stack gap="sm">
      <Row wrap gap="sm">
        {LINES.map(line => (
          <ChoicePill
            key={line}
            role="switch"
            label={t(`lesson.lines.${line}`)}
            chosen={preferences[line]}
            onPress={() => {
              onTouch();
              setRefused(!change({ [line]: !preferences[line] }));
            }}
            style={styles.pill}
          />
        ))}
      </Row>
      {refusal && (
        <Text role="alert" variant="note" tone="inkSoft" centred>
          {refusal}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ pill: { flexGrow: 1 } });
