import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createHttpApi } from './src/api/httpApi';
import { App } from './src/App';
import { common } from './src/i18n/en/common';
import { createDeviceNotifier } from './src/services/deviceNotifier';
import { deviceServices } from './src/services/deviceServices';
import { createInboxPush } from './src/services/inboxPush';
import { keychainTokens } from './src/services/keychainTokens';
import type { Services } from './src/services/services';
import { systemShareSheet } from './src/services/systemShareSheet';
import { unavailableBilling } from './src/services/unavailableBilling';

const serverAddress = process.env.EXPO_PUBLIC_API_URL;
if (!serverAddress)
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, then build again.");

const services: Services = {
  ...deviceServices,
  api: createHttpApi(serverAddress),
  tokens: keychainTokens,
  billing: unavailableBilling,
  push: createInboxPush(createDeviceNotifier(common.appName)),
  share: systemShareSheet,
};

registerRootComponent(() => createElement(App, { services }));
