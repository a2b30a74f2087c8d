import type { Verse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { Text } from '../../components';
import { usePreferences } from '../../hooks/useStores';

interface Props {
  verse: Verse;
  /** Leaves out the transliteration, which would give a covered verse away. */
  meaningOnly?: boolean;
  /** Small and centred, under the basmala. */
  asCaption?: boolean;
}

/** A verse as recited and in English, each if the learner has it on. */
export function LatinLines({ verse, meaningOnly, asCaption }: Props): ReactNode {
  const { showTransliteration, showTranslation } = usePreferences();
  const look = asCaption ? ({ variant: 'note', centred: true } as const) : undefined;
  return (
    <>
      {showTransliteration && !meaningOnly && (
        <Text tone="rewardInk" {...look}>
          {verse.transliteration}
        </Text>
      )}
      {showTranslation && (
        <Text tone="inkSoft" {...look}>
          {verse.translation}
        </Text>
      )}
    </>
  );
}
