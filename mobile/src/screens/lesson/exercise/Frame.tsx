import { runShare, type Question } from '@ayah-grove/core/lesson';
import { useNavigation } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, View } from 'react-native';
import { Card, Header, ProgressBar, Row, Screen, Stack, Text } from '../../../components';
import { useSlice } from '../../../hooks/useStores';
import { formatVerse } from '../../../i18n';
import { themedStyles, useTheme } from '../../../theme';
import { Appear } from '../Appear';
import { FocusStop } from '../FocusStop';
import { Cue } from './Cue';

function RunBar(): ReactNode {
  const { t } = useTranslation();
  const share = useSlice('study', ({ current }) => (current ? runShare(current.run) : 0));
  return <ProgressBar share={share} label={t('lesson.exercise.progress')} />;
}

const Top = memo(function Top({
  question,
  takesFocus,
}: {
  question: Question;
  takesFocus: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm">
      <Header onClose={navigation.goBack}>
        <RunBar />
      </Header>
      <FocusStop on={takesFocus}>
        <Row wrap gap="none" justify="space-between">
          <Text variant="eyebrow" tone="actionInk" heading={1}>
            {t(`common.exercise.${question.type}`)}
          </Text>
          <Text variant="tag" testID="reference">
            {formatVerse(question)}
          </Text>
        </Row>
      </FocusStop>
    </Stack>
  );
});

interface Props {
  question: Question;
  /** The gap or tray, which is kept in view. */
  anchor: RefObject<View | null>;
  /** Changes whenever the anchor may have moved. */
  anchorKey: unknown;
  /** Where it is brought to: a gap needs the words on both sides, a tray only those before it. */
  anchorAt: 'middle' | 'foot';
  /** A field then takes the focus, and the keyboard whatever room it needs. */
  isTyping?: boolean;
  /** The answer's controls, or the feedback. */
  dock: ReactNode;
  /** The inside of the verse card. */
  children: ReactNode;
}

/** What both exercises share: the bar, the reference, the cue and a card that follows the answer. */
export function Frame({
  question,
  anchor,
  anchorKey,
  anchorAt,
  isTyping,
  dock,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { reducedMotion, space } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [startsAtTop] = useState(!isTyping);
  const room = useRef(0);

  const follow = useCallback(() => {
    if (!content.current || room.current === 0) return;
    anchor.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const overflow = top + height + space.lg - room.current;
      const spare = anchorAt === 'middle' ? Math.max(0, room.current - height - space.lg) : 0;
      const y = overflow > 0 ? overflow + spare / 2 : 0;
      scroller.current?.scrollTo({ y, animated: !reducedMotion });
    });
  }, [anchor, anchorAt, reducedMotion, space]);
  useEffect(follow, [follow, anchorKey]);

  return (
    <Screen
      header={<Top question={question} takesFocus={startsAtTop} />}
      dock={dock}
      scrollRef={scroller}
      scrollProps={{
        style: [styles.scroller, !isTyping && styles.reserved],
        tabIndex: 0,
        onContentSizeChange: follow,
        onLayout: event => {
          room.current = event.nativeEvent.layout.height;
          follow();
        },
      }}
    >
      <Appear by="slide">
        <Stack ref={content} collapsable={false} gap="sm">
          <Cue question={question} />
          <Card ground="parchment" testID="question" style={styles.card}>
            {children}
          </Card>
        </Stack>
      </Appear>
    </Screen>
  );
}

const useStyles = themedStyles(({ quran, size, space }) => ({
  scroller: { flex: 1 },
  // The dock takes the room it needs, short of one line of the verse and an empty tray.
  reserved: { minHeight: quran.verse.lineHeight + size.target + space.xxl },
  card: { padding: space.md, paddingTop: space.xs, gap: space.sm },
}));
