import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { deviceClock } from './deviceClock';
import type { Services } from './services';

/** The services that a phone and a browser both have. */
export const deviceServices: Pick<Services, 'storage' | 'clock' | 'network' | 'newId'> = {
  storage: AsyncStorage,
  clock: deviceClock,
  network: {
    onReconnect(handler) {
      let connected = true;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected && !connected) handler();
        connected = isConnected !== false;
      });
    },
  },
  newId: randomUUID,
};
