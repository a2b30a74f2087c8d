import {
  historyStart,
  missedWords,
  verseHistory,
  type VerseProgress,
} from '@ayah-grove/core/progress';
import { getVerse } from '@ayah-grove/core/quran';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Text } from '../../components';
import { formatVerse } from '../../i18n';
import type { LearnerState } from '../../store/learnerStore';
import { excerptAround } from './excerpts';
import { VerseExcerpt } from './VerseExcerpt';
import { StandingBadge, useWeaknessFacts, Weakness } from './Weakness';

const PHRASE_WORDS = 4;

interface Props {
  verse: VerseProgress;
  learner: LearnerState;
}

/** A verse on the Insights list, with the phrase around its most missed word. */
export const RankedCard = memo(function RankedCard({ verse, learner }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { surah, ayah } = verse;
  const text = getVerse(surah, ayah);
  const history = verseHistory(learner.progress, verse, historyStart(learner.now, learner.premium));
  const [worst = 0] = [...missedWords(history.wordMisses), ...missedWords(verse.wordMisses)];
  const facts = useWeaknessFacts(verse, history, learner);
  const reference = formatVerse(verse);
  const mostMissed = t('insights.mostMissed', { word: text.words[worst] ?? '' });
  return (
    <Card
      label={[reference, facts.standing, facts.score, facts.mistakes, facts.last, mostMissed].join(
        '. ',
      )}
      onPress={() => navigation.navigate('VerseInsight', { surah, ayah })}
    >
      <Row wrap gap="xs" justify="space-between">
        <Text variant="button">{reference}</Text>
        <StandingBadge verse={verse} />
      </Row>
      <VerseExcerpt
        verse={text}
        {...excerptAround(text, worst, PHRASE_WORDS)}
        marked={[worst]}
        colour="slip"
      />
      <Weakness facts={facts} />
    </Card>
  );
});
