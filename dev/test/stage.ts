import type { RouteName } from '@ayah-grove/core/endpoints';
import type { Api } from '../../mobile/src/api/api';
import { outcomeOf } from '../../server/test/client';
import { openAccount, type Account, type Backend, type Person } from '../accounts/account';
import { startThrowawayServer } from '../backend/server';
import { createMemoryBackend } from '../memoryApi';

/** A Wednesday. */
export const NOON = Date.UTC(2027, 2, 10, 12);

const BACKENDS = {
  'the server': startThrowawayServer,
  'the in-memory API': async (now: () => number) => ({
    ...createMemoryBackend({ now }),
    close: async () => {},
  }),
};

/** An empty backend, whose clock stands still until a test moves it. */
export interface Stage extends Backend {
  clock: { now: number };
  person(displayName: string, details?: Partial<Person>): Promise<Account>;
}

export async function onStage(
  backendName: keyof typeof BACKENDS,
  act: (stage: Stage) => Promise<void>,
  onCall?: (name: RouteName, outcome: string, reply: unknown) => void,
): Promise<void> {
  const clock = { now: NOON };
  const { close, ...bare } = await BACKENDS[backendName](() => clock.now);
  const api: Api = {
    async call(name, request, token) {
      const reply = bare.api.call(name, request, token);
      onCall?.(name, await outcomeOf(reply), await reply.catch(() => undefined));
      return reply;
    },
  };
  const backend = { ...bare, api };
  await act({
    ...backend,
    clock,
    person: (displayName, details) => openAccount(backend, { displayName, ...details }),
  }).finally(close);
}

export type Cases = Record<string, (stage: Stage) => Promise<void>>;

export const BACKEND_NAMES = Object.keys(BACKENDS) as (keyof typeof BACKENDS)[];
