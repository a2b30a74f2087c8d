import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from './services';

const KEY = 'ayah-grove.session';

export const keychainTokens: TokenStore = {
  read: () => getItemAsync(KEY),
  write: token => setItemAsync(KEY, token),
  clear: () => deleteItemAsync(KEY),
};
