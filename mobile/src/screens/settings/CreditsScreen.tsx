import { TANZIL_NOTICE } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, Header, ListRow, RowGroup, Screen, Text } from '../../components';
import type { StackProps } from '../../navigation/types';

const TANZIL = 'https://tanzil.net';
const OTHERS = ['translation', 'transliteration', 'divisions', 'fonts'] as const;

/** The notice word for word, without the comment marks and fixed line breaks of its file. */
const NOTICE = TANZIL_NOTICE.replace(/^#[= ]*/gm, '')
  .trim()
  .split(/\n{2,}/)
  .map(paragraph => (paragraph.endsWith('.') ? paragraph.replace(/\s+/g, ' ') : paragraph));

export function CreditsScreen({ navigation }: StackProps<'Credits'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.credits.title')} onBack={navigation.goBack} />}>
      <Card ground="parchment">
        <Text variant="heading" heading={2}>
          {t('settings.credits.text.title')}
        </Text>
        <Text>{t('settings.credits.text.body')}</Text>
        <Button
          kind="secondary"
          icon="open-outline"
          label={t('settings.credits.link')}
          onPress={() => void Linking.openURL(TANZIL)}
        />
      </Card>
      <RowGroup>
        {OTHERS.map(part => (
          <ListRow
            key={part}
            label={t(`settings.credits.${part}.title`)}
            detail={t(`settings.credits.${part}.body`)}
          />
        ))}
      </RowGroup>
      <Card>
        <Text variant="button" heading={2}>
          {t('settings.credits.notice')}
        </Text>
        {NOTICE.map(paragraph => (
          <Text key={paragraph} variant="note" tone="inkSoft">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
