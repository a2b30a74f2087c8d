import {
  historyStart,
  insightsOf,
  mistakeTotals,
  revisionCounts,
  type RankedVerse,
} from '@ayah-grove/core/progress';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Button,
  Header,
  LoadingView,
  OfflineView,
  Screen,
  Stack,
  StateView,
  Text,
  useScrollProps,
} from '../../components';
import { useLearner } from '../../hooks/useLearner';
import { useSlice } from '../../hooks/useStores';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import type { TabProps } from '../../navigation/types';
import { themedStyles } from '../../theme';
import { FreeHistoryNote } from './FreeHistoryNote';
import { JuzStrip } from './JuzStrip';
import { RankedCard } from './RankedCard';

export function InsightsScreen({ navigation }: TabProps<'Insights'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrolling = useScrollProps();
  const learner = useLearner();
  const offline = useSlice('sync', sync => sync.failing);
  const syncNow = useSlice('sync', sync => sync.run);
  const { reviseWeak } = useStudyNavigation();
  const list = useRef<FlatList<RankedVerse>>(null);
  useScrollToTop(list);

  const { progress, now, premium, fetched } = learner;
  const { ranked, ever, hidden } = useMemo(() => {
    const since = historyStart(now, premium);
    return { ranked: insightsOf(progress, now, since), ...mistakeTotals(progress, since) };
  }, [progress, now, premium]);

  function emptyView(): ReactElement {
    if (ever > 0) {
      const revise = { label: t('insights.reviseWeak'), onPress: reviseWeak };
      return (
        <StateView
          icon="leaf-outline"
          title={t('insights.calm.title')}
          body={t('insights.calm.body')}
          action={revisionCounts(progress, now).weak > 0 ? revise : undefined}
        />
      );
    }
    // A new phone cannot yet know that there were never any mistakes.
    if (!fetched) return offline ? <OfflineView onRetry={() => void syncNow()} /> : <LoadingView />;
    return (
      <StateView
        icon="sparkles-outline"
        title={t('insights.empty.title')}
        body={t('insights.empty.body')}
        action={{ label: t('insights.empty.action'), onPress: () => navigation.navigate('Learn') }}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={<Header title={t('insights.title')} />}
      footer={
        ranked.length > 0 && <Button label={t('insights.reviseThese')} onPress={reviseWeak} />
      }
    >
      <FlatList
        {...scrolling}
        ref={list}
        contentContainerStyle={[scrolling.contentContainerStyle, styles.list]}
        data={ranked}
        keyExtractor={({ verse }) => `${verse.surah}:${verse.ayah}`}
        // The strip leaves room for two cards. The rest are drawn as they come near.
        initialNumToRender={2}
        maxToRenderPerBatch={3}
        windowSize={5}
        ListHeaderComponent={
          <Stack gap="lg">
            <JuzStrip progress={progress} />
            <Stack gap="xs">
              {ranked.length > 0 && (
                <Text variant="eyebrow" tone="inkSoft" heading={2}>
                  {t('insights.ranked', { count: ranked.length })}
                </Text>
              )}
              {!premium && ever > 0 && <FreeHistoryNote hidden={hidden} />}
            </Stack>
          </Stack>
        }
        ListEmptyComponent={ranked.length === 0 ? emptyView() : null}
        renderItem={({ item }) => <RankedCard verse={item.verse} learner={learner} />}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ list: { gap: space.md } }));
