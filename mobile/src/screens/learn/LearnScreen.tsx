import { scopeStanding } from '@ayah-grove/core/progress';
import { searchJuz, searchSurahs } from '@ayah-grove/core/quran';
import type { Scope } from '@ayah-grove/core/structure';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';
import {
  Field,
  Header,
  IconButton,
  Screen,
  Segmented,
  Stack,
  StateView,
  Text,
  TextButton,
  useScrollProps,
} from '../../components';
import { useLearner } from '../../hooks/useLearner';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { themedStyles, useTheme } from '../../theme';
import { tickOf, ticksOf } from './known';
import {
  KnownInvite,
  KnownSaved,
  ReviseNowButton,
  SaveKnownButton,
  WholeQuranRow,
} from './KnownParts';
import { ScopeRow } from './ScopeRow';
import { Suggestions } from './Suggestions';
import { useKnownMarking } from './useKnownMarking';

const TYPES = ['surah', 'juz'] as const;
const SEARCH = { surah: searchSurahs, juz: searchJuz };

/** Choose Scope: every surah or juz with its progress, to open or to mark as already known. */
export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const scrolling = useScrollProps();
  const learner = useLearner();
  const { openScope } = useStudyNavigation();
  const marking = useKnownMarking(learner);
  const [type, setType] = useState<Scope['type']>('surah');
  const [query, setQuery] = useState('');
  const numbers = useMemo(() => SEARCH[type](query), [type, query]);
  const list = useRef<FlatList<number>>(null);
  useScrollToTop(list);

  const { progress, profile } = learner;
  const { draft, saved, toggle } = marking;
  const beginner = profile.level === 'beginner';
  const hasMarked = useMemo(
    () => progress.marks.at(-1)?.known || ticksOf(progress).includes('ticked'),
    [progress],
  );
  const invites = !beginner && !hasMarked;

  const tickScope = useCallback((scope: Scope) => toggle([scope]), [toggle]);
  const open = useCallback(
    (scope: Scope) => {
      Keyboard.dismiss();
      openScope(scope);
    },
    [openScope],
  );

  // The confirmation and its Undo stand at the top of the unsearched list.
  function save(): void {
    marking.save();
    setQuery('');
    Keyboard.dismiss();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const knownButton = !invites && !draft && (
    <TextButton label={t('learn.known.action')} onPress={marking.begin} />
  );
  const header = draft ? (
    <Header
      title={t('learn.known.title')}
      subtitle={t('learn.known.subtitle')}
      onClose={marking.close}
    />
  ) : (
    <Header title={t('learn.title')} trailing={!largeText && knownButton} />
  );
  const footer = draft ? (
    <SaveKnownButton draft={draft} onPress={save} />
  ) : (
    saved && <ReviseNowButton {...learner} />
  );

  const lead = draft ? (
    <>
      <Text variant="note" tone="inkSoft">
        {t('learn.known.note')}
      </Text>
      <WholeQuranRow draft={draft} marking={marking} />
    </>
  ) : (
    <>
      {saved && <KnownSaved draft={saved} marking={marking} />}
      {invites && <KnownInvite onPress={marking.begin} />}
      {beginner && <Suggestions learner={learner} onPress={open} />}
    </>
  );

  const clear = { label: t('learn.search.clear'), onPress: () => setQuery('') };
  const top = (
    <Stack gap="lg" style={styles.top}>
      {largeText && knownButton}
      {/* While searching, the results need the room above the keyboard. */}
      {query === '' && lead}
      <Stack gap="sm">
        <Segmented
          label={t('learn.listBy')}
          options={TYPES.map(value => ({ value, label: t(`learn.${value}`) }))}
          value={type}
          onChange={setType}
        />
        <Field
          hideLabel
          icon="search"
          label={t('learn.search.label')}
          placeholder={t(`learn.search.${type}`)}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={
            query !== '' && <IconButton {...clear} kind="bare" icon="close-circle" tone="inkSoft" />
          }
        />
      </Stack>
    </Stack>
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <FlatList
        {...scrolling}
        ref={list}
        contentContainerStyle={[scrolling.contentContainerStyle, styles.list]}
        data={numbers}
        keyExtractor={number => `${type}${number}`}
        initialNumToRender={7}
        windowSize={7}
        ListHeaderComponent={top}
        ListEmptyComponent={
          <StateView
            icon="search"
            title={t(`learn.search.none.${type}`)}
            body={t(`learn.search.hint.${type}`)}
          />
        }
        renderItem={({ item: number }) => {
          const { memorised, total } = scopeStanding(progress, { type, number });
          return (
            <ScopeRow
              type={type}
              number={number}
              share={memorised / total}
              tick={draft && tickOf(draft.ticks, [{ type, number }])}
              onPress={draft ? tickScope : open}
            />
          );
        }}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  list: { gap: space.sm },
  top: { marginBottom: space.sm },
}));
