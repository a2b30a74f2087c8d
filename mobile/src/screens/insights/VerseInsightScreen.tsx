import {
  historyStart,
  STREAK_TO_MEMORISE,
  verseHistory,
  verseProgress,
} from '@ayah-grove/core/progress';
import { getVerse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Header,
  QuranWord,
  Row,
  Screen,
  Text,
  VerseWords,
  type Tint,
} from '../../components';
import { useLearner } from '../../hooks/useLearner';
import { usePreferences } from '../../hooks/useStores';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { formatVerse } from '../../i18n';
import type { StackProps } from '../../navigation/types';
import { FreeHistoryNote } from './FreeHistoryNote';
import { LookAlikes } from './LookAlikes';
import { MistakeList } from './MistakeList';
import { useMistakePages } from './useMistakePages';
import { StandingBadge, useWeaknessFacts, Weakness } from './Weakness';

/** Gold for one miss, red for more, and a heavier line as they add up. */
function tintFor(misses: number): Tint {
  return misses === 1 ? { colour: 'reward' } : { colour: 'slip', weight: misses < 4 ? 2 : 3 };
}

/** One verse's record: which words were missed, what was given, and what it is confused with. */
export function VerseInsightScreen({ navigation, route }: StackProps<'VerseInsight'>): ReactNode {
  const { t } = useTranslation();
  const learner = useLearner();
  const { showTransliteration, showTranslation } = usePreferences();
  const { reviseVerses } = useStudyNavigation();
  const verse = getVerse(route.params.surah, route.params.ayah);
  const standing = verseProgress(learner.progress, verse);
  const history = verseHistory(learner.progress, verse, historyStart(learner.now, learner.premium));
  const facts = useWeaknessFacts(standing, history, learner);
  const pages = useMistakePages(verse, history);

  function missedWord(index: number): ReactNode {
    const count = history.wordMisses[index];
    const word = verse.words[index];
    if (!count || !word) return undefined;
    return (
      <QuranWord
        word={word}
        tint={tintFor(count)}
        reading={t('insights.verse.misses', { count })}
      />
    );
  }

  return (
    <Screen
      // It may hold only text, and a keyboard must still be able to scroll it.
      scrollProps={{ tabIndex: 0 }}
      header={
        <Header
          title={formatVerse(verse)}
          subtitle={t('common.juz', { number: verse.juz })}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label={t('insights.verse.revise')} onPress={() => reviseVerses([verse])} />}
    >
      <Card ground="parchment" testID="missed-verse">
        <VerseWords verse={verse} slot={missedWord} />
        {showTransliteration && <Text tone="rewardInk">{verse.transliteration}</Text>}
        {showTranslation && <Text tone="inkSoft">{verse.translation}</Text>}
      </Card>
      <Card>
        <Row wrap gap="sm">
          <StandingBadge verse={standing} />
          {standing.state === 'weak' && (
            <Text variant="note" tone="inkSoft">
              {t('insights.verse.toRecover', {
                done: standing.correctStreak,
                needed: STREAK_TO_MEMORISE,
              })}
            </Text>
          )}
        </Row>
        {history.count > 0 && <Weakness facts={facts} />}
      </Card>
      {history.count > 0 && <MistakeList verse={verse} pages={pages} learner={learner} />}
      {history.hidden > 0 && <FreeHistoryNote hidden={history.hidden} />}
      <LookAlikes verse={verse} mistakes={pages.known} />
    </Screen>
  );
}
