import type { RequestOf } from '@ayah-grove/core/contract';
import { SECOND } from '@ayah-grove/core/progress';
import { common } from '../../mobile/src/i18n/en/common';
import { deviceServices } from '../../mobile/src/services/deviceServices';
import { createInboxPush, type Notifier } from '../../mobile/src/services/inboxPush';
import type { Services } from '../../mobile/src/services/services';
import { Platform } from 'react-native';
import { report, reportProblem, usePanel } from '../panel/panelStore';
import { localBilling } from '../standIns/billing';
import { browserDevice } from '../standIns/browser';
import { connectToServer, type Connection } from './connection';
import { launch } from './launch';

/** Short enough that a nudge from one window shows in the next while you watch. */
const INBOX_CHECK = 3 * SECOND;

/** What a phone has for real, and a browser only as a stand-in. */
export interface Device extends Pick<Services, 'tokens' | 'share' | 'newId'> {
  notifier: Notifier;
}

export interface Setup {
  connection: Connection;
  services: Services;
}

/** Each service also tells the panel of the mail, push or share that it causes. */
const servicesFor = ({ api, codeFor }: Connection, { notifier, ...device }: Device): Services => ({
  ...deviceServices,
  ...device,
  billing: localBilling(() => usePanel.getState().storeMode),
  api: {
    async call(name, request, token) {
      const reply = await api.call(name, request, token);
      if (name === 'requestCode') {
        const { email } = (request as RequestOf<'requestCode'>).body;
        codeFor(email).then(code => report('Sign-in code', code), reportProblem);
      }
      return reply;
    },
  },
  push: createInboxPush(
    {
      ...notifier,
      show(message) {
        report('Push', message.body);
        return notifier.show(message);
      },
    },
    INBOX_CHECK,
  ),
  share: {
    open(message) {
      report('Share', message);
      return device.share.open(message);
    },
  },
});

/** The phone's modules complain in a browser and the demo is large, so each loads only if used. */
export async function setUp(): Promise<Setup> {
  const makeDevice = Platform.OS === 'web' ? browserDevice : (await import('./phone')).phoneDevice;
  const connection = launch.serverUrl
    ? connectToServer(launch.serverUrl)
    : await (await import('./demo')).connectToMemory();
  return { connection, services: servicesFor(connection, makeDevice(common.appName)) };
}
