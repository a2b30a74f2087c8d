import { utcDate } from '@ayah-grove/core/progress';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openAccount, type Account, type Backend, type Person } from '../../dev/accounts/account';
import { handOver } from '../../dev/accounts/handOver';
import { createMemoryBackend } from '../../dev/memoryApi';
import { localBilling } from '../../dev/standIns/billing';
import { randomId } from '../../dev/standIns/random';
import { memoryStorage } from '../../dev/standIns/storage';
import { storedTokens } from '../../dev/standIns/tokens';
import { App } from '../src/App';
import { createInboxPush } from '../src/services/inboxPush';
import type { PushPermission, Services } from '../src/services/services';
import { PREFERENCES_KEY, type Preferences } from '../src/store/preferencesStore';

/** A Wednesday, far from the turn of a day or week. */
const NOON = Date.parse('2027-03-10T12:00:00Z');

export const newBackend = (): Backend => createMemoryBackend({ now: () => NOON });

/** Somebody who has finished onboarding, on an in-memory backend. */
export const newAccount = (person?: Partial<Person>, backend = newBackend()): Promise<Account> =>
  openAccount(backend, { displayName: 'Amina', ...person });

export const pushWith = (permission: PushPermission, answer = permission): Services['push'] =>
  createInboxPush({
    permission: async () => permission,
    askPermission: async () => answer,
    show: async () => {},
  });

interface Options extends Partial<Services> {
  /** Who is already signed in. */
  as?: Account;
  backend?: Backend;
  preferences?: Partial<Preferences>;
}

/** Lets every call to storage and the in-memory backend finish, and lists draw their rows. */
export const settle = (): Promise<void> =>
  act(() => new Promise<void>(done => setTimeout(done, 60)));

/** Mounts the whole app on stand-ins. Hand the result back in to open the same phone again. */
export async function renderApp({
  as,
  backend = as?.backend ?? newBackend(),
  storage = memoryStorage(),
  preferences,
  ...others
}: Options = {}): Promise<Services> {
  const services: Services = {
    api: backend.api,
    storage,
    tokens: storedTokens(storage),
    clock: { now: backend.now, monotonic: backend.now, timeZone: () => 'UTC', dateAt: utcDate },
    billing: localBilling(undefined, backend.now),
    push: pushWith('granted'),
    share: { open: async () => {} },
    network: { onReconnect: () => () => {} },
    newId: randomId,
    ...others,
  };
  if (as) await handOver(as, services);
  if (preferences) await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  render(<App services={services} />);
  await settle();
  return services;
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  // The last match is the one on top: a dialog's button may share its name with what opened it.
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await settle();
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
