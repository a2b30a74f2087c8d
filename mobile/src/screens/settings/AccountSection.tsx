import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, ListRow, Notice, RowGroup } from '../../components';
import { useLearner } from '../../hooks/useLearner';
import { useStores } from '../../hooks/useStores';
import { failureMessage } from '../../i18n';
import { failureOf } from '../../store/stores';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, queries } = useStores();
  const { signOut, deleteAccount } = account.getState();
  const { premium, unsent } = useLearner();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const deletion = useMutation({ mutationFn: deleteAccount }, queries);
  const close = (): void => {
    if (deletion.isPending) return;
    setAsking(undefined);
    deletion.reset();
  };

  return (
    <>
      <RowGroup title={t('settings.account.title')}>
        <ListRow
          opens
          icon={premium ? 'sparkles' : 'sparkles-outline'}
          label={t('premium.name')}
          detail={t(premium ? 'settings.account.premium' : 'settings.account.free')}
          onPress={premium ? undefined : () => navigation.navigate('Paywall')}
        />
        <ListRow
          icon="log-out-outline"
          label={t('settings.account.signOut')}
          onPress={() => setAsking('signOut')}
        />
        <ListRow
          tone="slipInk"
          icon="trash-outline"
          label={t('settings.account.delete')}
          onPress={() => setAsking('delete')}
        />
      </RowGroup>
      <Dialog
        visible={asking === 'signOut'}
        title={t('settings.account.signOutTitle')}
        body={t(unsent > 0 ? 'settings.account.signOutUnsent' : 'settings.account.signOutBody')}
        confirm={{ label: t('settings.account.signOut'), onPress: signOut }}
        onClose={close}
      />
      <Dialog
        visible={asking === 'delete'}
        title={t('settings.account.deleteTitle')}
        body={t('settings.account.deleteBody')}
        confirm={{
          kind: 'danger',
          label: t('settings.account.deleteConfirm'),
          busy: deletion.isPending,
          onPress: deletion.mutate,
        }}
        error={deletion.isError ? failureMessage(failureOf(deletion.error)) : undefined}
        onClose={close}
      >
        {premium && <Notice text={t('settings.account.deletePremium')} />}
      </Dialog>
    </>
  );
}
