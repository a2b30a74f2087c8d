import { deviceServices } from '../../mobile/src/services/deviceServices';
import type { Notifier } from '../../mobile/src/services/inboxPush';
import type { PushPermission } from '../../mobile/src/services/services';
import type { Device } from '../app/services';
import { randomId } from './random';
import { storedTokens } from './tokens';

const permissionOf = (answer: NotificationPermission): PushPermission =>
  answer === 'default' ? 'undetermined' : answer;

const browserNotifier = (appName: string): Notifier => ({
  permission: async () => permissionOf(Notification.permission),
  askPermission: async () => permissionOf(await Notification.requestPermission()),
  async show({ id, body }) {
    if (Notification.permission === 'granted') new Notification(appName, { body, tag: id });
  },
});

const noNotifier: Notifier = {
  permission: async () => 'denied',
  askPermission: async () => 'denied',
  show: async () => {},
};

/** A phone's browser reaches the app over plain HTTP, and there it lacks more than a laptop's. */
export const browserDevice = (appName: string): Device => ({
  tokens: storedTokens(deviceServices.storage),
  notifier: 'Notification' in window ? browserNotifier(appName) : noNotifier,
  // The panel's list of shares is all the share sheet that a browser has.
  share: { open: async () => {} },
  newId: window.isSecureContext ? deviceServices.newId : randomId,
});
