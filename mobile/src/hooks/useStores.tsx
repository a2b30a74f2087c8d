import { SECOND } from '@ayah-grove/core/progress';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { Services } from '../services/services';
import type { Preferences } from '../store/preferencesStore';
import { createStores, type States, type Stores } from '../store/stores';

const CLOCK_CHECK = 10 * SECOND;

const StoresContext = createContext<Stores | null>(null);

/** Makes the stores from the services, loads them, and runs them for as long as it is mounted. */
export function StoresProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [stores] = useState(() => createStores(services));

  useEffect(() => {
    const stop = stores.start();
    const timer = setInterval(stores.learner.getState().refreshTime, CLOCK_CHECK);
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') stores.catchUp();
    });
    void stores.load();
    return () => {
      stop();
      clearInterval(timer);
      foreground.remove();
    };
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresProvider above it');
  return stores;
}

/** Reads from one store. The selector must return a value that the store holds, not a new object. */
export function useSlice<Name extends keyof States, Slice>(
  name: Name,
  select: (state: States[Name]) => Slice,
): Slice {
  return useStore(useStores()[name] as StoreApi<States[Name]>, select);
}

export const usePreferences = (): Preferences =>
  useSlice('preferences', state => state.preferences);
