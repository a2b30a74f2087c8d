import type { Mistake } from '@ayah-grove/core/progress';
import {
  differingWords,
  findMixUp,
  getVerse,
  similarVerses,
  type Verse,
} from '@ayah-grove/core/quran';
import { verseId } from '@ayah-grove/core/structure';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Pill, Row, Stack, Text } from '../../components';
import { formatVerse } from '../../i18n';
import { excerptAround, sharedExcerpt } from './excerpts';
import { VerseExcerpt } from './VerseExcerpt';

const MIX_UP_WORDS = 7;

interface LookAlike {
  twin: Verse;
  differing: { own: number[]; other: number[] };
  /** Where the learner gave the twin's word, newest first. */
  mixUps: { own: number; other: number }[];
}

/** A verse's look-alikes, with those that the learner has confused it with first. */
function lookAlikesOf(verse: Verse, mistakes: Mistake[]): LookAlike[] {
  const traced = mistakes.flatMap(({ wordIndex, given }) => {
    const source = findMixUp(verse, wordIndex, given);
    return source ? [{ id: verseId(source), own: wordIndex, other: source.wordIndex }] : [];
  });
  return similarVerses(verse.surah, verse.ayah)
    .map(ref => ({
      twin: getVerse(ref.surah, ref.ayah),
      differing: differingWords(verse, ref),
      mixUps: traced.filter(({ id }) => id === verseId(ref)),
    }))
    .sort((a, b) => b.mixUps.length - a.mixUps.length);
}

function LookAlikeCard({
  verse,
  twin,
  differing,
  mixUps,
}: LookAlike & { verse: Verse }): ReactNode {
  const { t } = useTranslation();
  const [mixUp] = mixUps;
  const excerptOf = (side: 'own' | 'other', shown: Verse) =>
    mixUp
      ? { ...excerptAround(shown, mixUp[side], MIX_UP_WORDS), marked: [mixUp[side]] }
      : { ...sharedExcerpt(differing[side], shown.words.length), marked: differing[side] };
  return (
    <Card testID="look-alike">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="button" heading={3}>
          {formatVerse(twin)}
        </Text>
        {mixUp && (
          <Pill
            kind="slip"
            icon="swap-horizontal"
            text={t('insights.alike.mixedUp', { count: mixUps.length })}
          />
        )}
      </Row>
      <VerseExcerpt verse={twin} {...excerptOf('other', twin)} colour="reward" />
      <Stack gap="xs">
        <Text variant="tag" tone="inkSoft">
          {t('insights.alike.own')}
        </Text>
        <VerseExcerpt verse={verse} {...excerptOf('own', verse)} colour="action" />
      </Stack>
    </Card>
  );
}

const isRepeat = ({ differing }: LookAlike): boolean =>
  differing.own.length + differing.other.length === 0;

export function LookAlikes({ verse, mistakes }: { verse: Verse; mistakes: Mistake[] }): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const all = lookAlikesOf(verse, mistakes);
  if (all.length === 0) return null;
  const repeats = all.filter(isRepeat).map(({ twin }) => formatVerse(twin));
  const different = all.filter(one => !isRepeat(one));
  const shown = different.filter(
    ({ mixUps }, place) => showsAll || place === 0 || mixUps.length > 0,
  );
  return (
    <Stack gap="sm">
      <Text variant="eyebrow" tone="inkSoft" heading={2}>
        {t('insights.alike.title')}
      </Text>
      {repeats.length > 0 && (
        <Notice icon="repeat" text={t('insights.alike.same', { verses: repeats.join(', ') })} />
      )}
      {shown.map(one => (
        <LookAlikeCard key={verseId(one.twin)} verse={verse} {...one} />
      ))}
      {shown.length < different.length && (
        <Button
          kind="secondary"
          label={t('insights.alike.more', { count: different.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}
