import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Emblem, Notice, Pill, Row, Screen, Stack, Text } from '../../components';
import { useSlice } from '../../hooks/useStores';
import type { StackProps } from '../../navigation/types';
import { themedStyles } from '../../theme';

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const expired = useSlice('account', account => account.expired);
  return (
    <Screen
      ground="night"
      scrollProps={{ tabIndex: 0 }}
      footer={
        <Button
          kind="reward"
          label={t('welcome.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      }
    >
      <Stack gap="xl" align="center" justify="center" style={styles.middle}>
        <Emblem size="emblemLarge" />
        <Stack gap="sm" style={styles.words}>
          <Text variant="figure" tone="onBrand" heading={1} centred>
            {t('common.appName')}
          </Text>
          <Text tone="onBrand" centred>
            {t('welcome.purpose')}
          </Text>
        </Stack>
        <Row wrap gap="sm" justify="center" style={styles.pills}>
          <Pill kind="shine" icon="book-outline" text={t('welcome.pills.lessons')} />
          <Pill kind="shine" icon="people-outline" text={t('welcome.pills.groups')} />
          <Pill kind="shine" icon="bulb-outline" text={t('welcome.pills.revision')} />
        </Row>
      </Stack>
      {expired ? (
        <Notice kind="message" icon="key-outline" text={t('welcome.expired')} />
      ) : (
        <Text variant="note" tone="onBrand" centred style={styles.aside}>
          {t('welcome.newHere')}
        </Text>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  middle: { flexGrow: 1, paddingTop: space.xl },
  words: { alignSelf: 'stretch', paddingHorizontal: space.lg },
  pills: { alignSelf: 'stretch' },
  aside: { marginBottom: -space.gutter },
}));
