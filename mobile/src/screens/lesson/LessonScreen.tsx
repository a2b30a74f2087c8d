import { lessonMinutes, versesOf } from '@ayah-grove/core/lesson';
import { basmalaOf, getSurah, getVerse } from '@ayah-grove/core/quran';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import {
  Button,
  Header,
  Icon,
  Row,
  Screen,
  Stack,
  Text,
  TextButton,
  Touchable,
  VerseWords,
} from '../../components';
import { useActiveTime } from '../../hooks/useActiveTime';
import { usePreferences, useSlice } from '../../hooks/useStores';
import { formatRange } from '../../i18n';
import type { StackProps } from '../../navigation/types';
import { themedStyles, useTheme } from '../../theme';
import { Appear } from './Appear';
import { LatinLines } from './LatinLines';
import { LineToggles } from './reading/LineToggles';
import { VerseCard } from './reading/VerseCard';

export function LessonScreen({ navigation, route }: StackProps<'Lesson'>): ReactNode {
  const { lesson, scope = { type: 'surah', number: lesson.surah } } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { reducedMotion, space } = useTheme();
  const touch = useActiveTime();
  const { showArabic } = usePreferences();
  const level = useSlice('learner', ({ profile }) => profile.level);
  const [lastRevealed, setLastRevealed] = useState(lesson.from);
  const justRevealed = lastRevealed > lesson.from ? lastRevealed : undefined;
  const scroller = useRef<ScrollView>(null);
  const cardTops = useRef(new Map<number, number>());

  const title = getSurah(lesson.surah).name;
  const subtitle = t('lesson.subtitle', {
    range: formatRange(lesson),
    minutes: lessonMinutes(lesson, level),
  });
  const basmala = lesson.from === 1 ? basmalaOf(lesson.surah) : undefined;

  const scrollToVerse = useCallback(
    (ayah: number) => {
      const y = (cardTops.current.get(ayah) ?? 0) - space.sm;
      scroller.current?.scrollTo({ y, animated: !reducedMotion });
    },
    [reducedMotion, space],
  );

  function placeCard(ayah: number, top: number): void {
    const isNew = !cardTops.current.has(ayah);
    cardTops.current.set(ayah, top);
    if (isNew && ayah === justRevealed) scrollToVerse(ayah);
  }

  return (
    <Screen
      scrollRef={scroller}
      scrollProps={{ onTouchStart: touch, onScroll: touch }}
      header={
        <Header onClose={navigation.goBack}>
          <Touchable
            label={t('lesson.openPath', { title, subtitle })}
            role="link"
            onPress={() => navigation.navigate('Path', { scope })}
            style={styles.title}
          >
            <Row gap="xs">
              <Text variant="heading" heading={1}>
                {title}
              </Text>
              <Icon name="chevron-forward" tone="actionInk" size="iconSmall" />
            </Row>
            <Text variant="note" tone="inkSoft">
              {subtitle}
            </Text>
          </Touchable>
        </Header>
      }
      footer={<Button label={t('lesson.start')} onPress={() => navigation.replace('Exercise')} />}
    >
      <LineToggles onTouch={touch} />
      {basmala && (
        <Stack gap="xs" testID="basmala">
          {showArabic && <VerseWords verse={basmala} size="tile" marker={false} centred />}
          <LatinLines verse={basmala} asCaption />
        </Stack>
      )}
      {versesOf(lesson).map(({ surah, ayah }) => {
        const tone = ayah === lastRevealed + 1 ? 'actionInk' : 'inkSoft';
        return ayah <= lastRevealed ? (
          <Appear
            key={ayah}
            by="fade"
            onLayout={event => placeCard(ayah, event.nativeEvent.layout.y)}
          >
            <VerseCard
              verse={getVerse(surah, ayah)}
              takesFocus={ayah === justRevealed}
              onTouch={touch}
              onCover={scrollToVerse}
            />
          </Appear>
        ) : (
          <TextButton
            key={ayah}
            icon="eye-outline"
            tone={tone}
            label={t('lesson.reveal', { ayah })}
            onPress={() => {
              touch();
              setLastRevealed(ayah);
            }}
            style={styles.strip}
          />
        );
      })}
    </Screen>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  title: { justifyContent: 'center' },
  strip: { backgroundColor: colours.well },
}));
