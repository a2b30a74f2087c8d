import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/services';
import { parseJson } from '../services/vault';
import { STORAGE_ROOT } from './ledgerFormat';
import { oneAtATime } from './oneAtATime';

/** Choices that belong to the phone, whoever is signed in. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  arabicSize: 'small' | 'medium' | 'large' | 'huge';
  showArabic: boolean;
  showTransliteration: boolean;
  showTranslation: boolean;
  notifyNudges: boolean;
  notifyNotices: boolean;
}

export interface PreferencesState {
  preferences: Preferences;
  /** `unreadable`: the defaults stand in, and nothing is saved over what could not be read. */
  status: 'starting' | 'unreadable' | 'ready';
  saveFailed: boolean;
  load(): Promise<void>;
  /** False, and nothing changes, if it would hide all three lines of a verse. */
  change(change: Partial<Preferences>): boolean;
  save(): Promise<void>;
}

const DEFAULTS: Preferences = {
  theme: 'system',
  arabicSize: 'medium',
  showArabic: true,
  showTransliteration: true,
  showTranslation: true,
  notifyNudges: true,
  notifyNotices: true,
};

export const PREFERENCES_KEY = `${STORAGE_ROOT}preferences`;

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    preferences: DEFAULTS,
    status: 'starting',
    saveFailed: false,

    async load() {
      try {
        const stored = parseJson(await storage.getItem(PREFERENCES_KEY)) as Partial<Preferences>;
        set({ preferences: { ...DEFAULTS, ...stored }, status: 'ready' });
      } catch {
        set({ status: 'unreadable' });
      }
    },

    change(change) {
      const preferences = { ...get().preferences, ...change };
      const { showArabic, showTransliteration, showTranslation } = preferences;
      if (!showArabic && !showTransliteration && !showTranslation) return false;
      set({ preferences });
      void get().save();
      return true;
    },

    save: oneAtATime(async () => {
      if (get().status !== 'ready') return;
      await storage.setItem(PREFERENCES_KEY, JSON.stringify(get().preferences)).then(
        () => set({ saveFailed: false }),
        () => set({ saveFailed: true }),
      );
    }),
  }));
}
