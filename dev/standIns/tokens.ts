import type { KeyValueStorage, TokenStore } from '../../mobile/src/services/services';

const KEY = 'dev/token';

/** Keeps the token in ordinary storage, since a browser has no keychain. */
export const storedTokens = (storage: KeyValueStorage): TokenStore => ({
  read: () => storage.getItem(KEY),
  write: token => storage.setItem(KEY, token),
  clear: () => storage.multiRemove([KEY]),
});
