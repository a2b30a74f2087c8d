import { expandToBoundaries } from '@ayah-grove/core/lesson';
import type { Verse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { Card, VerseWords, type Tint } from '../../components';
import { usePreferences } from '../../hooks/useStores';
import { themedStyles } from '../../theme';
import type { Excerpt } from './excerpts';

interface Props extends Excerpt, Pick<Tint, 'colour'> {
  verse: Verse;
  marked: number[];
}

/** A few words of a verse on parchment, inside another card. */
export function VerseExcerpt({ verse, from, to, marked, colour }: Props): ReactNode {
  const styles = useStyles();
  const { showTransliteration } = usePreferences();
  return (
    <Card ground="parchment" style={styles.strip}>
      <VerseWords
        verse={verse}
        {...expandToBoundaries(verse, { from, to })}
        size="tile"
        readings={showTransliteration}
        tint={index => (marked.includes(index) ? { colour } : undefined)}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  strip: {
    padding: space.sm,
    paddingTop: space.xs,
    borderRadius: radius.tile,
    borderWidth: size.hairline,
  },
}));
