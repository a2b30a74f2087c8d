import { dayOn, streakOn, weekAround } from '@ayah-grove/core/progress';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, LoadingView, Notice, Pill, Row, Screen, Text } from '../../components';
import { useLearner } from '../../hooks/useLearner';
import { useSlice } from '../../hooks/useStores';
import { isolate } from '../../i18n';
import type { TabProps } from '../../navigation/types';
import { ContinueCard } from './ContinueCard';
import { FirstSurahCard } from './FirstSurahCard';
import { GoalCard } from './GoalCard';
import { RevisionCards } from './RevisionCards';
import { WeekCard } from './WeekCard';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const learner = useLearner();
  const { messages, dismiss, refresh } = useSlice('inbox', inbox => inbox);
  const offline = useSlice('sync', sync => sync.failing);
  const syncNow = useSlice('sync', sync => sync.run);
  useFocusEffect(
    useCallback(() => {
      void refresh();
      void syncNow();
    }, [refresh, syncNow]),
  );

  const { profile, progress, today, now, fetched, unsent } = learner;
  const streak = streakOn(progress.streak, today);
  const newcomer = progress.plans.length + progress.marks.length + progress.days.length === 0;
  const chooseScope = (): void => navigation.navigate('Learn');

  const header = (
    <Header
      trailing={
        <IconButton
          icon="settings-outline"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Text variant="note" tone="inkSoft">
        {t('home.salam')}
      </Text>
      <Text variant="heading" heading={1}>
        {isolate(profile.displayName)}
      </Text>
    </Header>
  );

  if (!fetched && !offline) {
    return (
      <Screen header={header}>
        <LoadingView title={t('home.fetching')} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <Row wrap gap="sm">
        <Pill
          icon="flame"
          kind={streak > 0 ? 'reward' : 'plain'}
          text={t('home.streak', { count: streak })}
        />
        <Pill
          icon="star"
          kind={progress.totalXp > 0 ? 'reward' : 'plain'}
          text={t('common.xp', { count: progress.totalXp })}
        />
      </Row>
      {messages.map(({ id, kind, body }) => (
        <Notice
          key={id}
          kind="message"
          icon={kind === 'nudge' ? 'notifications' : 'people'}
          text={body}
          onDismiss={() => dismiss(id)}
        />
      ))}
      {offline && (!fetched || unsent > 0) && (
        <Notice
          icon="cloud-offline-outline"
          text={fetched ? t('home.unsent', { count: unsent }) : t('home.notFetched')}
        />
      )}
      <GoalCard day={dayOn(progress, today)} goal={profile.dailyGoalMin} streak={streak} />
      {newcomer ? (
        <FirstSurahCard onPress={chooseScope} />
      ) : (
        <>
          <ContinueCard learner={learner} onChoose={chooseScope} />
          <RevisionCards progress={progress} now={now} />
        </>
      )}
      <WeekCard days={weekAround(progress, today)} today={today} goal={profile.dailyGoalMin} />
    </Screen>
  );
}
