import type { Gap, GapAnswer, GapQuestion } from '@ayah-grove/core/lesson';
import { getVerse, type Verse } from '@ayah-grove/core/quran';
import { createContext, memo, use, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuranWord, Text, Touchable, VerseWords } from '../../../components';
import { usePreferences } from '../../../hooks/useStores';
import { themedStyles } from '../../../theme';
import { MarkedWord } from './MarkedWord';
import { useFaces } from './useFaces';

interface Props {
  answer: GapAnswer;
  /** Set on the active gap or, once marked, on the first wrong one. */
  anchor: RefObject<View | null>;
  onSelect: (gap: number) => void;
}

// Gaps read the answer from here, so that a pick or a mark redraws them and not 128 words.
const Answering = createContext<Props | undefined>(undefined);

/** Keeps a gap without a pick as tall as a word. */
const SPACE = '\u00A0';

function Slot({ verse, gap, place }: { verse: Verse; gap: Gap; place: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const faces = useFaces(gap.options, gap.readings);
  const answering = use(Answering);
  if (!answering) return null;
  const { entries, active, outcome } = answering.answer;

  if (outcome) {
    const missed = outcome.mistakes.findIndex(({ wordIndex }) => wordIndex === gap.wordIndex);
    const isAnchor = outcome.correct ? place === active : missed === 0;
    return (
      <MarkedWord
        ref={isAnchor ? answering.anchor : undefined}
        verse={verse}
        index={gap.wordIndex}
        isMissed={missed >= 0}
      />
    );
  }

  const { text = '', option } = entries[place] ?? {};
  const face = option === undefined ? undefined : faces[option];
  const name = t(entries.length > 1 ? 'lesson.gap.place' : 'lesson.gap.only', {
    place: place + 1,
    total: entries.length,
  });
  return (
    <Touchable
      ref={place === active ? answering.anchor : undefined}
      testID={`gap-${gap.wordIndex}`}
      label={t(text ? 'lesson.gap.filled' : 'lesson.gap.empty', {
        gap: name,
        word: face?.label ?? text,
      })}
      onPress={() => answering.onSelect(place)}
      style={styles.slot}
    >
      <View style={[styles.line, place === active && styles.active]} />
      <View style={!face && styles.strut}>
        <QuranWord {...(face ?? { word: SPACE, reading: faces[0]?.reading && SPACE })} />
      </View>
      {!face && text !== '' && (
        <Text variant="naskh" numberOfLines={1} style={styles.typed}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const Words = memo(function Words({ question }: { question: GapQuestion }): ReactNode {
  const { showTransliteration } = usePreferences();
  const verse = getVerse(question.surah, question.ayah);
  const slot = (index: number): ReactNode => {
    const place = question.gaps.findIndex(gap => gap.wordIndex === index);
    const gap = question.gaps[place];
    return gap && <Slot verse={verse} gap={gap} place={place} />;
  };
  return <VerseWords verse={verse} readings={showTransliteration} slot={slot} />;
});

/** The verse with its gaps. Once marked it is the correct verse, whatever was given. */
export function GapVerse(props: Props): ReactNode {
  return (
    <Answering value={props}>
      <Words question={props.answer.question} />
    </Answering>
  );
}

/** Every empty gap is this many ems wide, so its length tells nothing. */
const SLOT_EMS = 3;

const useStyles = themedStyles(({ colours, quran, size, space }) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: quran.verse.fontSize * SLOT_EMS,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
  },
  line: {
    position: 'absolute',
    top: quran.verse.fontSize / 2,
    bottom: 0,
    left: space.xs,
    right: space.xs,
    borderTopLeftRadius: space.sm,
    borderTopRightRadius: space.sm,
    borderBottomWidth: size.outline,
    borderColor: colours.edge,
  },
  active: {
    backgroundColor: colours.actionWash,
    borderBottomWidth: 2 * size.outline,
    borderColor: colours.action,
  },
  strut: { width: 0 },
  typed: { flexShrink: 1, paddingHorizontal: space.sm },
}));
