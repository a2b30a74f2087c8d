import { createDeviceNotifier } from '../../mobile/src/services/deviceNotifier';
import { deviceServices } from '../../mobile/src/services/deviceServices';
import { keychainTokens } from '../../mobile/src/services/keychainTokens';
import { systemShareSheet } from '../../mobile/src/services/systemShareSheet';
import type { Device } from './services';

export const phoneDevice = (appName: string): Device => ({
  tokens: keychainTokens,
  notifier: createDeviceNotifier(appName),
  share: systemShareSheet,
  newId: deviceServices.newId,
});
