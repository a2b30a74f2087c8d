import type { Mistake, VerseHistory } from '@ayah-grove/core/progress';
import type { VerseRef } from '@ayah-grove/core/structure';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStores } from '../../hooks/useStores';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

export interface MistakePages {
  /** Newest first. */
  known: Mistake[];
  shown: Mistake[];
  hasMore: boolean;
  loading: boolean;
  failed: boolean;
  showMore(): void;
}

/** A verse's mistakes: first those on the phone, then older ones from the server. */
export function useMistakePages({ surah, ayah }: VerseRef, history: VerseHistory): MistakePages {
  const { account, queries } = useStores();
  const [wanted, setWanted] = useState(FIRST_SHOWN);
  const onServer = history.count - history.mistakes.length;
  const oldestHere = history.mistakes.at(-1)?.createdAt;
  const older = useInfiniteQuery(
    {
      queryKey: ['listMistakes', surah, ayah, oldestHere],
      queryFn: ({ pageParam }) =>
        account
          .getState()
          .call('listMistakes', { params: { surah, ayah }, query: { before: pageParam } }),
      initialPageParam: oldestHere,
      getNextPageParam: ({ more, mistakes }) => (more ? mistakes.at(-1)?.createdAt : undefined),
      enabled: onServer > 0 && wanted > history.mistakes.length,
    },
    queries,
  );

  const fetched = onServer > 0 ? (older.data?.pages.flatMap(page => page.mistakes) ?? []) : [];
  const known = [...history.mistakes, ...fetched];
  const shown = known.slice(0, wanted);
  return {
    known,
    shown,
    hasMore: known.length > wanted || (onServer > 0 && (!older.data || older.hasNextPage)),
    loading: older.isFetching,
    failed: older.isError && !older.isFetching,
    showMore() {
      setWanted(shown.length + MORE_SHOWN);
      const runsShort = shown.length + MORE_SHOWN > known.length;
      if (runsShort && (older.hasNextPage || older.isError)) void older.fetchNextPage();
    },
  };
}
