import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandCard, Button, Emblem, Stack, Text } from '../../components';

export function FirstSurahCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandCard>
      <Stack gap="sm" align="center">
        <Emblem />
        <Text variant="heading" tone="onBrand" heading={2} centred>
          {t('home.first.title')}
        </Text>
        <Text tone="onBrand" centred>
          {t('home.first.body')}
        </Text>
      </Stack>
      <Button kind="reward" label={t('home.first.action')} onPress={onPress} />
    </BrandCard>
  );
}
