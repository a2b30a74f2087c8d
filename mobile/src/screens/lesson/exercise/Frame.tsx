import { runShare, type Question } from '@ayah-grove/core/lesson';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, View } from 'react-native';
import { Card, Header, ProgressBar, Row, Screen, Stack, Text } from '../../../components';
import { useSlice } from '../../../hooks/useStores';
import { formatVerse } from '../../../i18n';
import { themedStyles, useTheme } from '../../../theme';
import { Appear } from '../Appear';
import { FocusStop } from '../FocusStop';
import { PINNED_TEXT } from '../pinnedText';
import { Cue } from './Cue';

function RunBar(): ReactNode {
  const { t } = useTranslation();
  const share = useSlice('study', ({ current }) => (current ? runShare(current.run) : 0));
  return <ProgressBar share={share} label={t('lesson.exercise.progress')} />;
}

const Top = memo(function Top({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm">
      <Header onClose={navigation.goBack}>
        <RunBar />
      </Header>
      <FocusStop on={question}>
        <Row wrap gap="none" justify="space-between">
          <Text variant="eyebrow" tone="actionInk" heading={1} {...PINNED_TEXT}>
            {t(`common.exercise.${question.type}`)}
          </Text>
          <Text variant="tag" testID="reference" {...PINNED_TEXT}>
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
  /** The answer's controls, or the feedback. */
  dock: ReactNode;
  /** The inside of the verse card. */
  children: ReactNode;
}

/** What both exercises share: the bar, the reference, the cue and a card that follows the answer. */
export function Frame({ question, anchor, anchorKey, dock, children }: Props): ReactNode {
  const styles = useStyles();
  const { reducedMotion, space } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const room = useRef(0);

  const follow = useCallback(() => {
    if (!content.current || room.current === 0) return;
    anchor.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const overflow = top + height + space.lg - room.current;
      const spare = Math.max(0, room.current - height - space.lg);
      const y = overflow > 0 ? overflow + spare / 2 : 0;
      scroller.current?.scrollTo({ y, animated: !reducedMotion });
    });
  }, [anchor, reducedMotion, space]);
  useEffect(follow, [follow, anchorKey]);

  return (
    <Screen
      header={<Top question={question} />}
      dock={dock}
      scrollRef={scroller}
      scrollProps={{
        tabIndex: 0,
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

const useStyles = themedStyles(({ space }) => ({
  card: { padding: space.md, paddingTop: space.xs, gap: space.sm },
}));
