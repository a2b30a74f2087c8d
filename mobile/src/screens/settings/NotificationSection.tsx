import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListRow, Notice, RowGroup, SwitchRow } from '../../components';
import { usePreferences, useSlice } from '../../hooks/useStores';

const KINDS = ['notifyNudges', 'notifyNotices'] as const;

export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const change = useSlice('preferences', state => state.change);
  const permission = useSlice('inbox', inbox => inbox.permission);
  const askPermission = useSlice('inbox', inbox => inbox.askPermission);
  const unasked = permission === 'undetermined';
  const phoneSettings = { label: t('settings.notifications.openSettings'), onPress: openSettings };
  return (
    <>
      <RowGroup title={t('settings.notifications.title')}>
        {KINDS.map(kind => (
          <SwitchRow
            key={kind}
            label={t(`settings.notifications.${kind}.label`)}
            detail={t(`settings.notifications.${kind}.detail`)}
            value={preferences[kind]}
            onChange={wanted => {
              change({ [kind]: wanted });
              if (wanted && unasked) void askPermission();
            }}
          />
        ))}
        {unasked && KINDS.some(kind => preferences[kind]) && (
          <ListRow
            tone="actionInk"
            icon="notifications-outline"
            label={t('settings.notifications.allow')}
            detail={t('settings.notifications.allowDetail')}
            onPress={askPermission}
          />
        )}
      </RowGroup>
      {permission === 'denied' && (
        <Notice
          icon="notifications-off-outline"
          text={t('settings.notifications.denied')}
          action={Platform.select({ native: phoneSettings })}
        />
      )}
    </>
  );
}
