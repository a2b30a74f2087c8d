import type { Session } from '@ayah-grove/core/progress';
import { MANIFEST, type OpenedVault, type Part } from '../services/vault';
import { EMPTY_LEDGER, type Ledger, type RejectedSession, type Study } from './ledger';
import { readSnapshot, recordPart, SNAPSHOT, snapshotParts } from './snapshotFormat';

/** Every key starts with this. A change of format takes a new version and a migration. */
export const STORAGE_ROOT = 'ayah-grove/v1/';

export const userPrefix = (userId: string): string => `${STORAGE_ROOT}users/${userId}/`;

type Account = Omit<Ledger, 'snapshot' | 'queue' | 'open' | 'rejected' | 'unfinished'>;

export function ledgerParts(ledger: Ledger): Map<string, Part> {
  const { snapshot, queue, open, rejected, unfinished, ...account } = ledger;
  const part = (name: string, record: object): [string, Part] => [name, recordPart(record)];
  return new Map([
    // The open session is stored like a queued one, so whatever ends the app also seals it.
    ...[...queue, ...(open ? [open] : [])].map(session => part(`sessions/${session.id}`, session)),
    ...unfinished.map(study => part(`runs/${study.run.id}`, study)),
    ...rejected.map(entry => part(`rejected/${entry.session.id}`, entry)),
    part('account', account),
    ...snapshotParts(snapshot),
  ]);
}

export function readLedger({ values, damaged }: Omit<OpenedVault, 'vault'>): Ledger {
  const under = <Value>(folder: string): Value[] =>
    [...values].filter(([name]) => name.startsWith(folder)).map(([, value]) => value as Value);
  const account = values.get('account') as Account | undefined;
  const sound = account && !damaged.some(name => name === MANIFEST || name.startsWith(SNAPSHOT));
  const snapshot = sound ? readSnapshot(values) : undefined;
  return {
    ...EMPTY_LEDGER,
    ...account,
    // The server holds all that a snapshot does, so a doubtful one is fetched again.
    ...(snapshot ? { snapshot } : { cursor: null }),
    queue: under<Session>('sessions/'),
    unfinished: under<Study>('runs/'),
    rejected: under<RejectedSession>('rejected/'),
  };
}
