import { verseProgress } from '@ayah-grove/core/progress';
import type { Verse } from '@ayah-grove/core/quran';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, StateBadge, Text, TextButton, VerseWords } from '../../../components';
import { usePreferences, useSlice } from '../../../hooks/useStores';
import { formatRange } from '../../../i18n';
import { themedStyles } from '../../../theme';
import { FocusStop } from '../FocusStop';
import { LatinLines } from '../LatinLines';
import { CoveredVerse } from './CoveredVerse';

interface Props {
  verse: Verse;
  /** It was just revealed, in place of the strip that had the focus. */
  takesFocus: boolean;
  onTouch: () => void;
  /** Reciting starts at the card's top, which may be out of sight. */
  onCover: (ayah: number) => void;
}

/** A verse to learn from. It can be covered, recited and uncovered word by word. */
export const VerseCard = memo(function VerseCard({
  verse,
  takesFocus,
  onTouch,
  onCover,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showArabic } = usePreferences();
  const state = useSlice('learner', ({ progress }) => verseProgress(progress, verse).state);
  const { ayah, words } = verse;
  const [shown, setShown] = useState(words.length);
  const isCovered = shown < words.length;

  function show(count: number): void {
    onTouch();
    setShown(count);
    if (count === 0) onCover(ayah);
  }

  return (
    <Card ground="parchment" testID={`verse-${ayah}`} style={styles.card}>
      <Row wrap justify="space-between">
        <FocusStop on={takesFocus}>
          <Text variant="eyebrow" tone="rewardInk" heading={2}>
            {formatRange({ from: ayah, to: ayah })}
          </Text>
        </FocusStop>
        <StateBadge state={state} />
      </Row>
      {isCovered && (
        <Text variant="note" tone="rewardInk">
          {t('lesson.cover.help')}
        </Text>
      )}
      {isCovered ? (
        <CoveredVerse verse={verse} shown={shown} onPress={() => show(shown + 1)} />
      ) : (
        showArabic && <VerseWords verse={verse} />
      )}
      <LatinLines verse={verse} meaningOnly={isCovered} />
      <Row wrap justify="space-around" gap="none" style={styles.actions}>
        {/* One button in both states, so that it keeps the focus. */}
        <TextButton
          icon={isCovered ? 'eye-outline' : 'eye-off-outline'}
          label={t(isCovered ? 'lesson.cover.next' : 'lesson.cover.start')}
          aria-label={t(isCovered ? 'lesson.cover.next' : 'lesson.cover.startVerse', { ayah })}
          onPress={() => show(isCovered ? shown + 1 : 0)}
        />
        {isCovered && (
          <TextButton label={t('lesson.cover.all')} onPress={() => show(words.length)} />
        )}
      </Row>
    </Card>
  );
});

const useStyles = themedStyles(({ colours, size, space }) => ({
  card: { paddingTop: space.lg, paddingBottom: space.xs, gap: space.sm },
  actions: {
    marginTop: space.sm,
    paddingTop: space.xs,
    borderTopWidth: size.hairline,
    borderColor: colours.gilt,
  },
}));
