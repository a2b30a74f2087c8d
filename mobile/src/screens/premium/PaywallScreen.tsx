import { FREE_HISTORY_DAYS, FREE_LESSONS_A_DAY } from '@ayah-grove/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  Emblem,
  Header,
  IconDisc,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  TextButton,
} from '../../components';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import type { StackProps } from '../../navigation/types';
import { themedStyles } from '../../theme';
import { usePurchase } from './usePurchase';

/** Below this height the emblem gives way to the offer. */
const SHORT_SCREEN = 700;

function Benefit({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Row accessible>
      <IconDisc name="checkmark-sharp" size="tick" fill="reward" tone="onReward" />
      <Stack fill gap="none">
        <Text variant="button" tone="onBrand">
          {title}
        </Text>
        <Text variant="note" tone="onBrand">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}

export function PaywallScreen({ navigation, route }: StackProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const { lesson, scope } = route.params ?? {};
  const { openLesson } = useStudyNavigation();
  const { price, busy, error, askPrice, buy, restore } = usePurchase(() =>
    lesson ? openLesson(lesson, scope) : navigation.goBack(),
  );

  const footer = (
    <>
      {error !== undefined && <Notice kind="problem" text={error} />}
      {price !== undefined && (
        <Text variant="heading" tone="onBrand" centred style={styles.price}>
          {price}
        </Text>
      )}
      {price === undefined && busy !== 'price' ? (
        <Button kind="reward" label={t('common.retry')} onPress={askPrice} />
      ) : (
        <Button
          kind="reward"
          label={t('premium.buy')}
          busy={busy === 'buy' || busy === 'price'}
          onPress={buy}
        />
      )}
      <TextButton
        tone="shine"
        label={t('premium.restore')}
        busy={busy === 'restore'}
        onPress={restore}
      />
    </>
  );

  return (
    <Screen
      ground="night"
      scrollProps={{ tabIndex: 0 }}
      header={<Header onBrand onClose={navigation.goBack} />}
      footer={footer}
    >
      <Stack gap="lg" justify="center" style={styles.middle}>
        <Row justify="center">
          <Emblem size={short ? 'disc' : 'emblem'} />
        </Row>
        <Stack gap="xs">
          <Text variant="eyebrow" tone="shine" centred>
            {t('premium.name')}
          </Text>
          <Text variant="title" tone="onBrand" heading={1} centred>
            {t('premium.title')}
          </Text>
          {lesson && (
            <Text tone="onBrand" centred>
              {t('premium.limitReached', { count: FREE_LESSONS_A_DAY })}
            </Text>
          )}
        </Stack>
        <Stack gap="lg" style={styles.offer}>
          <Benefit
            title={t('premium.lessons.title')}
            detail={t('premium.lessons.detail', { count: FREE_LESSONS_A_DAY })}
          />
          <Benefit
            title={t('premium.history.title')}
            detail={t('premium.history.detail', { count: FREE_HISTORY_DAYS })}
          />
        </Stack>
        <Text variant="note" tone="onBrand" centred>
          {t('premium.alwaysFree')}
        </Text>
      </Stack>
    </Screen>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  middle: { flexGrow: 1 },
  offer: {
    marginTop: space.sm,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colours.grove,
    backgroundColor: colours.forest,
  },
  price: { paddingVertical: space.xs },
}));
