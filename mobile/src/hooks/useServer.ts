import type { ReplyOf, RequestOf } from '@ayah-grove/core/contract';
import type { RouteName } from '@ayah-grove/core/endpoints';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../api/api';
import { useStores } from './useStores';

/** Data from the server, fetched again whenever the screen comes to the front. */
export function useServerData<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
  refetchInterval?: number,
): UseQueryResult<ReplyOf<Name>, ApiError> {
  const { account, queries } = useStores();
  return useQuery<ReplyOf<Name>, ApiError>(
    {
      queryKey: [name, request],
      queryFn: () => account.getState().call(name, request),
      enabled: useIsFocused(),
      refetchInterval,
    },
    queries,
  );
}

/** A call that changes something on the server. Data on screen is fetched again after it. */
export function useServerAction<Name extends RouteName>(
  name: Name,
): UseMutationResult<ReplyOf<Name>, ApiError, RequestOf<Name>> {
  const { account, queries } = useStores();
  return useMutation<ReplyOf<Name>, ApiError, RequestOf<Name>>(
    {
      mutationFn: request => account.getState().call(name, request),
      onSuccess: () => void queries.invalidateQueries(),
    },
    queries,
  );
}
