import type { Verse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { Text } from '../../components';
import { usePreferences } from '../../hooks/useStores';

interface Props {
  verse: Verse;
  /** Leaves out the transliteration, which would give a covered verse away. */
  meaningOnly?: boolean;
  centred?: boolean;
}

/** A verse as recited and in English, each if the learner has it on. */
export function LatinLines({ verse, meaningOnly, centred }: Props): ReactNode {
  const { showTransliteration, showTranslation } = usePreferences();
  return (
    <>
      {showTransliteration && !meaningOnly && (
        <Text tone="rewardInk" centred={centred}>
          {verse.transliteration}
        </Text>
      )}
      {showTranslation && (
        <Text tone="inkSoft" centred={centred}>
          {verse.translation}
        </Text>
      )}
    </>
  );
}
