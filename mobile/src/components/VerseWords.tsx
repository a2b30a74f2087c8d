import type { Verse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../theme';
import { RtlRow } from './Layout';
import { OVERHANG, QuranText, useQuranEm, type QuranSize } from './QuranText';
import { StarNumber } from './StarNumber';
import { Text } from './Text';

/** A wash behind a whole word with a line under it, so that colour is not the only sign. */
export interface Tint {
  colour: 'slip' | 'action' | 'reward';
  /** Thickens the line. */
  weight?: 1 | 2 | 3;
}

/** Measured in ems from the top of a line: where letters begin, and the middle of their bodies. */
const LETTERS = { top: 0.5, middle: 1.52 };
const MARKER_EMS = 1.25;

interface WordProps {
  word: string;
  reading?: string;
  tint?: Tint;
  size?: QuranSize;
}

/** One word over its reading: a part of a verse, or the face of a tile or an option. */
export function QuranWord({ word, reading, tint, size = 'verse' }: WordProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const em = useQuranEm(size);
  return (
    <View style={styles.word}>
      {tint && (
        <View
          testID={`tint-${tint.colour}`}
          style={[
            styles.tint,
            {
              top: em * LETTERS.top,
              backgroundColor: theme.colours[`${tint.colour}Wash`],
              borderColor: theme.colours[`${tint.colour}Ink`],
              borderBottomWidth: theme.size.outline * (tint.weight ?? 1) + 1,
            },
          ]}
        />
      )}
      <QuranText size={size}>{word}</QuranText>
      {reading !== undefined && (
        <Text variant="note" tone="rewardInk" centred style={styles.reading}>
          {reading}
        </Text>
      )}
    </View>
  );
}

/** Pause signs are marks with no width of their own, so each rides on a space. */
function Signs({ signs, size }: { signs?: string; size: QuranSize }): ReactNode {
  if (!signs) return null;
  return (
    <View aria-hidden>
      <QuranText size={size}>{`\u00A0${signs}`}</QuranText>
    </View>
  );
}

interface Props {
  verse: Verse;
  /** The first and last word shown. The whole verse by default. */
  from?: number;
  to?: number;
  size?: QuranSize;
  readings?: boolean;
  tint?: (wordIndex: number) => Tint | undefined;
  /** Draws something in a word's place, such as a gap. Its signs stay. */
  slot?: (wordIndex: number) => ReactNode;
  /** The verse's number after its last word. */
  marker?: boolean;
  centred?: boolean;
}

/** A verse, or a part of one, wrapping between words from the right. */
export function VerseWords({
  verse,
  from = 0,
  to = verse.words.length - 1,
  size = 'verse',
  readings,
  tint,
  slot,
  marker = true,
  centred,
}: Props): ReactNode {
  const styles = useStyles();
  const { fontSize } = useTheme().quran[size];
  const em = useQuranEm(size);
  // Lines of Arabic alone interlock, as in print. Readings and underlines need room between them.
  const spaced = readings || tint || slot;
  const overlap = spaced ? 0 : em * OVERHANG.below;
  return (
    <RtlRow
      // Without slots to stop at, a screen reader takes the verse in one breath.
      accessible={!slot}
      gap="none"
      justify={centred ? 'center' : undefined}
      style={spaced ? styles.spaced : { paddingBottom: overlap }}
    >
      {verse.words.slice(from, to + 1).map((word, offset) => {
        const index = from + offset;
        return (
          <RtlRow key={index} gap="none" style={[styles.place, { marginBottom: -overlap }]}>
            <Signs signs={verse.signs[index]?.before} size={size} />
            {slot?.(index) ?? (
              <QuranWord
                word={word}
                size={size}
                reading={readings ? verse.readings[index] : undefined}
                tint={tint?.(index)}
              />
            )}
            <Signs signs={verse.signs[index]?.after} size={size} />
            {marker && index === verse.words.length - 1 && (
              <View
                aria-hidden
                testID="verse-marker"
                style={[
                  styles.marker,
                  {
                    height: 2 * (LETTERS.middle - LETTERS.top) * em,
                    marginTop: LETTERS.top * em,
                  },
                ]}
              >
                <StarNumber arabic value={verse.ayah} side={fontSize * MARKER_EMS} />
              </View>
            )}
          </RtlRow>
        );
      })}
    </RtlRow>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  spaced: { rowGap: space.xs },
  place: { maxWidth: '100%' },
  word: { alignItems: 'center', maxWidth: '100%' },
  tint: {
    position: 'absolute',
    left: size.hairline,
    right: size.hairline,
    bottom: 0,
    borderTopLeftRadius: space.sm,
    borderTopRightRadius: space.sm,
  },
  reading: {
    writingDirection: 'ltr',
    marginTop: -space.sm,
    paddingHorizontal: space.xs + space.xs / 2,
    paddingBottom: space.xs + space.xs / 2,
  },
  marker: { justifyContent: 'center', paddingHorizontal: space.xs },
}));
