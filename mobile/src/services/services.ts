import type { InAppMessage } from '@ayah-grove/core/contract';
import type { LocalDate } from '@ayah-grove/core/progress';
import type { Api } from '../api/api';

export type Unsubscribe = () => void;

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  /** Epoch milliseconds by the device's wall clock, which may be wrong or jump. */
  now(): number;
  /** Milliseconds that only ever run forward. */
  monotonic(): number;
  timeZone(): string;
  dateAt(at: number): LocalDate;
}

/** An app store's billing. Each call rejects when the store is unreachable or refuses. */
export interface Billing {
  /** The price as the store words it, with currency and period. */
  getPrice(): Promise<string>;
  /** The receipt, or null if the buyer backed out. */
  buy(): Promise<string | null>;
  /** Asks the store for an earlier purchase's receipt, which may prompt for a password. */
  restore(): Promise<string | null>;
  /** The current receipt, without any prompt. It carries renewals to the server. */
  entitlement(): Promise<string | null>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** What a `PushChannel` needs of the signed-in user. */
export interface Mailbox {
  /** Messages that this device has not announced yet. */
  fetchNew(): Promise<InAppMessage[]>;
  /** Whether Settings allows a device notification for this message. */
  allows(message: InAppMessage): boolean;
}

export interface PushChannel {
  /** Starts delivering a user's messages, until the returned function is called. */
  register(mailbox: Mailbox): Unsubscribe;
  onReceive(handler: (message: InAppMessage) => void): Unsubscribe;
  permission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
}

export interface ShareSheet {
  open(message: string): Promise<void>;
}

export interface Network {
  onReconnect(handler: () => void): Unsubscribe;
}

/** Everything outside the app. An entry point hands these to `<App>`. */
export interface Services {
  api: Api;
  tokens: TokenStore;
  storage: KeyValueStorage;
  clock: Clock;
  billing: Billing;
  push: PushChannel;
  share: ShareSheet;
  network: Network;
  /** A random UUID. */
  newId(): string;
}
