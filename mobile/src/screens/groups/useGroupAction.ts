import type { RouteName } from '@ayah-grove/core/endpoints';
import { useRef } from 'react';
import { useServerAction } from '../../hooks/useServer';

/** Sends nothing while its last call is under way: a double tap outruns the button turning busy. */
export function useGroupAction<Name extends RouteName>(
  name: Name,
): ReturnType<typeof useServerAction<Name>> {
  const underWay = useRef(false);
  const action = useServerAction(name);
  const mutate: typeof action.mutate = (...call) => {
    if (underWay.current) return;
    underWay.current = true;
    const release = (): void => void (underWay.current = false);
    action.mutateAsync(...call).then(release, release);
  };
  return { ...action, mutate };
}
