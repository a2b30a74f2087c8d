import * as Notifications from 'expo-notifications';
import type { Notifier } from './inboxPush';
import type { PushPermission } from './services';

const CHANNEL = 'messages';

function permissionOf({ granted, canAskAgain }: Notifications.PermissionResponse): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createDeviceNotifier(appName: string): Notifier {
  // Without a handler, a notification raised while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Android asks for permission, and shows a notification, only once a channel exists.
  const openChannel = () =>
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name: appName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });

  const permission = async (): Promise<PushPermission> =>
    permissionOf(await Notifications.getPermissionsAsync());

  return {
    permission,
    async askPermission() {
      await openChannel();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    async show({ id, body }) {
      if ((await permission()) !== 'granted') return;
      await openChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: appName, body },
        trigger: { channelId: CHANNEL },
      });
    },
  };
}
