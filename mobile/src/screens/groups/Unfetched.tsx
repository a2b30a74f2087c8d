import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LoadingView, OfflineView } from '../../components';

/** What stands in for data that is not there: a spinner while it loads, then "You're offline". */
export function Unfetched({ result }: { result: UseQueryResult }): ReactNode {
  return result.isError && !result.isFetching ? (
    <OfflineView onRetry={() => void result.refetch()} />
  ) : (
    <LoadingView />
  );
}
