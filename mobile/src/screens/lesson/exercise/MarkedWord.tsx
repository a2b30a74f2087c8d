import type { Verse } from '@ayah-grove/core/quran';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { QuranWord } from '../../../components';
import { usePreferences } from '../../../hooks/useStores';

interface Props {
  verse: Verse;
  index: number;
  isMissed: boolean;
  ref: Ref<View> | undefined;
}

/** The verse's own word in a place that was asked, tinted by how the answer went. */
export function MarkedWord({ verse, index, isMissed, ref }: Props): ReactNode {
  const { showTransliteration } = usePreferences();
  return (
    <View ref={ref} collapsable={false}>
      <QuranWord
        word={verse.words[index] ?? ''}
        reading={showTransliteration ? verse.readings[index] : undefined}
        tint={isMissed ? { colour: 'slip', weight: 2 } : { colour: 'action' }}
      />
    </View>
  );
}
