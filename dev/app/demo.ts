import type { Api } from '../../mobile/src/api/api';
import { deviceServices } from '../../mobile/src/services/deviceServices';
import { parseJson } from '../../mobile/src/services/vault';
import { openAccount, type Account } from '../accounts/account';
import type { DemoPerson } from '../accounts/family';
import { seedFamily } from '../accounts/seed';
import { createMemoryBackend } from '../memoryApi';
import { refuse } from '../memoryApi/handlers';
import { noRecords, type Records } from '../memoryApi/records';
import type { Connection } from './connection';

const KEY = 'dev/records';

/** The in-memory API with the demo family in it. Its records are kept over a reload. */
export async function connectToMemory(): Promise<Connection> {
  const { storage, clock } = deviceServices;
  const saved = parseJson(await storage.getItem(KEY)) as Records | undefined;
  const records = saved ?? noRecords();
  const backend = createMemoryBackend({ records });
  const save = (): Promise<void> => storage.setItem(KEY, JSON.stringify(records));

  function signInDemo(person: DemoPerson): Promise<Account> {
    // Switching between demo accounts would soon use up their five codes an hour.
    records.codeRequests = [];
    return openAccount(backend, { ...person, timezone: clock.timeZone() });
  }

  const api: Api = {
    async call(name, request, token) {
      if (navigator.onLine === false) refuse('offline');
      return backend.api.call(name, request, token).finally(save);
    },
  };

  await seedFamily(signInDemo);
  await save();
  return { api, signInDemo, codeFor: async email => backend.codeFor(email) };
}
