import type { Verse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { QuranWord, Row, Text, useAnnouncement, VerseWords } from '../../../components';
import { usePreferences } from '../../../hooks/useStores';
import { themedStyles } from '../../../theme';

/** Keeps the word's room, so that nothing moves as it is uncovered. */
function Cover({ children, style }: { children: ReactNode; style?: ViewStyle }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden testID="cover">
      <View style={styles.hidden}>{children}</View>
      <View style={[styles.cover, style]} />
    </View>
  );
}

interface Props {
  verse: Verse;
  /** How many words, from the first, are uncovered. */
  shown: number;
  onPress: () => void;
}

export function CoveredVerse({ verse, shown, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { showArabic, showTransliteration } = usePreferences();
  const { words, readings } = verse;
  const inLatin = showTransliteration && !showArabic;
  useAnnouncement((inLatin ? readings : words)[shown - 1]);

  const cover = (index: number): ReactNode =>
    index < shown ? undefined : (
      <Cover style={styles.overLetters}>
        <QuranWord
          word={words[index] ?? ''}
          reading={showTransliteration ? readings[index] : undefined}
        />
      </Cover>
    );

  // A shortcut for the thumb. Keyboards and screen readers have the card's own button.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.area}>
      {inLatin ? (
        <Row wrap gap="sm">
          {readings.map((reading, index) => {
            const Wrapper = index < shown ? View : Cover;
            return (
              <Wrapper key={index}>
                <Text tone="rewardInk">{reading}</Text>
              </Wrapper>
            );
          })}
        </Row>
      ) : (
        <VerseWords verse={verse} readings={showTransliteration} slot={cover} />
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colours, quran, size, space }) => ({
  area: { outlineStyle: 'solid', outlineWidth: 0 },
  hidden: { opacity: 0 },
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: space.sm,
    borderWidth: size.outline,
    borderColor: colours.gilt,
    backgroundColor: colours.well,
  },
  overLetters: { top: quran.verse.fontSize, bottom: space.lg, left: space.xs, right: space.xs },
}));
