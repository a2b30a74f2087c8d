import type { Profile } from '@ayah-grove/core/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/services';
import { openVault, type Vault } from '../services/vault';
import { EMPTY_LEDGER, sealed, type Ledger } from './ledger';
import { ledgerParts, readLedger, userPrefix } from './ledgerFormat';
import { oneAtATime } from './oneAtATime';

export interface LedgerState {
  ledger: Ledger;
  /** The last save failed. The work is still in memory, and still syncs. */
  saveFailed: boolean;
  /** Something stored could not be understood when the ledger was opened. */
  damaged: boolean;
  /** Loads a user's ledger. False if the phone has no profile for them and none is given. */
  open(userId: string, profile?: Profile): Promise<boolean>;
  update(change: (ledger: Ledger) => Partial<Ledger>): void;
  /** Settles once all changes so far are stored, or `saveFailed` is set. */
  save(): Promise<void>;
  dismissDamage(): void;
  close(): Promise<void>;
  /** Closes the ledger and removes it from the phone. */
  erase(): Promise<void>;
}

const CLOSED = { ledger: EMPTY_LEDGER, saveFailed: false, damaged: false };

/** Holds the signed-in user's ledger, and keeps storage in step with it. */
export function createLedgerStore(storage: KeyValueStorage): StoreApi<LedgerState> {
  let vault: Vault | undefined;
  // Ledgers closed while storage was failing wait here for their users to sign in again.
  const unsaved = new Map<string, Ledger>();

  return createStore<LedgerState>((set, get) => ({
    ...CLOSED,

    async open(userId, profile) {
      const opened = await openVault(storage, userPrefix(userId));
      const stored = readLedger(opened);
      if (!profile && stored.profile.id !== userId) return false;
      const damaged = opened.damaged.length > 0;
      vault = opened.vault;
      if (!damaged) vault.adopt(ledgerParts(stored));
      set({ ledger: { ...(unsaved.get(userId) ?? stored), ...(profile && { profile }) }, damaged });
      unsaved.delete(userId);
      if (profile) await get().save();
      return true;
    },

    update(change) {
      if (!vault) return;
      const { ledger } = get();
      const changed = change(ledger);
      if (Object.entries(changed).every(([key, value]) => ledger[key as keyof Ledger] === value))
        return;
      set({ ledger: { ...ledger, ...changed } });
      void get().save();
    },

    save: oneAtATime(async () => {
      try {
        await vault?.commit(ledgerParts(get().ledger));
        set({ saveFailed: false });
      } catch {
        set({ saveFailed: true });
      }
    }),

    dismissDamage: () => set({ damaged: false }),

    async close() {
      get().update(sealed);
      await get().save();
      const { ledger, saveFailed } = get();
      if (saveFailed) unsaved.set(ledger.profile.id, ledger);
      vault = undefined;
      set(CLOSED);
    },

    async erase() {
      const erased = vault;
      vault = undefined;
      await get().save();
      set(CLOSED);
      await erased?.destroy();
    },
  }));
}
