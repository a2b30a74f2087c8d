import { LEADERBOARD_PERIODS } from '@ayah-grove/core/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Button,
  Card,
  Header,
  IconDisc,
  Row,
  Screen,
  Segmented,
  Stack,
  StateView,
  Text,
  useScrollProps,
} from '../../components';
import { useServerData } from '../../hooks/useServer';
import { useSlice } from '../../hooks/useStores';
import { isolate } from '../../i18n';
import { themedStyles } from '../../theme';
import { Unfetched } from '../groups/Unfetched';
import { RankRow } from './RankRow';

export function LeaderboardScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrolling = useScrollProps();
  const optedIn = useSlice('learner', learner => learner.profile.leaderboardOptIn);
  const [period, setPeriod] = useState<(typeof LEADERBOARD_PERIODS)[number]>('weekly');
  const result = useServerData('getLeaderboard', { params: { period } });

  const board = result.isSuccess ? result.data : undefined;
  // Opting out holds here at once, though the server hears of it only with the next sync.
  const rows = board?.rows.filter(row => optedIn || !row.isMe) ?? [];
  const own = optedIn && board?.me;

  return (
    <Screen
      scroll={false}
      header={
        <>
          <Header title={t('common.tabs.Leaderboard')} />
          <Segmented
            label={t('leaderboard.period')}
            options={LEADERBOARD_PERIODS.map(value => ({
              value,
              label: t(`leaderboard.periods.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
      footer={
        own && (
          <>
            <Text aria-hidden variant="eyebrow" tone="inkSoft">
              {t('leaderboard.own')}
            </Text>
            <RankRow {...own} />
          </>
        )
      }
    >
      <FlatList
        {...scrolling}
        contentContainerStyle={[scrolling.contentContainerStyle, styles.list]}
        // No row is a control, so a keyboard scrolls the list by focusing it.
        tabIndex={0}
        data={rows}
        renderItem={({ item }) => <RankRow {...item} />}
        ListHeaderComponent={
          board && (
            <Stack gap="lg">
              {!optedIn && <OptInCard />}
              {rows.length > 0 && (
                <Text variant="note" tone="inkSoft">
                  {t(`leaderboard.about.${period}`)}
                </Text>
              )}
            </Stack>
          )
        }
        ListEmptyComponent={
          board ? (
            <StateView
              icon="trophy-outline"
              title={t('leaderboard.emptyTitle')}
              body={t('leaderboard.emptyBody')}
            />
          ) : (
            <Unfetched result={result} />
          )
        }
      />
    </Screen>
  );
}

function OptInCard(): ReactNode {
  const { t } = useTranslation();
  const name = useSlice('learner', learner => learner.profile.displayName);
  const editProfile = useSlice('learner', learner => learner.editProfile);
  return (
    <Card>
      <Row>
        <IconDisc name="trophy" tone="rewardInk" fill="rewardWash" />
        <Stack fill>
          <Text variant="heading" heading={2}>
            {t('leaderboard.optIn.title')}
          </Text>
        </Stack>
      </Row>
      <Text tone="inkSoft">{t('leaderboard.optIn.body', { name: isolate(name) })}</Text>
      <Button
        label={t('leaderboard.optIn.action')}
        onPress={() => editProfile({ leaderboardOptIn: true })}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({ list: { gap: space.sm } }));
