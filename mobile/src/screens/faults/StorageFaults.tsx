import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Notice, Pinned, Screen, StateView } from '../../components';
import { useSlice, useStores } from '../../hooks/useStores';
import { useTheme } from '../../theme';

/** Stands in for the app while the phone's storage cannot be read, so nothing is saved over it. */
export function StorageUnreadable(): ReactNode {
  const { t } = useTranslation();
  const { load } = useStores();
  return (
    <Screen>
      <StateView
        heading={1}
        icon="file-tray-outline"
        title={t('common.storage.unreadableTitle')}
        body={t('common.storage.unreadable')}
        action={{ label: t('common.retry'), onPress: load }}
      />
    </Screen>
  );
}

/** Sits above every screen after a save has failed or stored data was found damaged. */
export function StorageNotice(): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { top } = useSafeAreaInsets();
  const { ledger, preferences } = useStores();
  const workUnsaved = useSlice('ledger', state => state.saveFailed);
  const choicesUnsaved = useSlice('preferences', state => state.saveFailed);
  const damaged = useSlice('ledger', state => state.damaged);
  const unsaved = workUnsaved || choicesUnsaved;
  if (!unsaved && !damaged) return null;

  const save = (): void => {
    void ledger.getState().save();
    void preferences.getState().save();
  };
  return (
    <Column role="banner" style={{ paddingTop: top + space.sm, paddingBottom: space.sm }}>
      <Pinned>
        {unsaved ? (
          <Notice
            kind="problem"
            text={t('common.storage.unsaved')}
            action={{ label: t('common.retry'), onPress: save }}
          />
        ) : (
          <Notice
            kind="problem"
            text={t('common.storage.damaged')}
            onDismiss={ledger.getState().dismissDamage}
          />
        )}
      </Pinned>
    </Column>
  );
}
