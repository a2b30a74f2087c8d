import type { Group, RequestOf } from '@ayah-grove/core/contract';
import type { RouteName } from '@ayah-grove/core/endpoints';
import { parseGroupName } from '@ayah-grove/core/input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, useDraft } from '../../components';
import { failureMessage } from '../../i18n';
import { GroupNameField } from './GroupNameField';
import { useGroupAction } from './useGroupAction';

interface ConfirmProps<Name extends RouteName> {
  call: Name;
  request: RequestOf<Name>;
  title: string;
  body: string;
  confirm: string;
  onClose: () => void;
  onDone?: () => void;
}

/** Asks before a call that cannot be undone, and stays open with the reason if it fails. */
export function ConfirmCall<Name extends RouteName>({
  call,
  request,
  confirm,
  onClose,
  onDone,
  ...words
}: ConfirmProps<Name>): ReactNode {
  const { mutate, isPending, error } = useGroupAction(call);
  function onSuccess(): void {
    onClose();
    onDone?.();
  }
  return (
    <Dialog
      {...words}
      visible
      error={error ? failureMessage(error.code) : undefined}
      confirm={{
        kind: 'danger',
        label: confirm,
        busy: isPending,
        onPress: () => mutate(request, { onSuccess }),
      }}
      onClose={onClose}
    />
  );
}

export function RenameDialog({ group, onClose }: { group: Group; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(parseGroupName, group.name);
  const { mutate, isPending, error } = useGroupAction('renameGroup');
  const save = (): void =>
    draft.submit(name =>
      mutate({ params: { groupId: group.id }, body: { name } }, { onSuccess: onClose }),
    );
  return (
    <Dialog
      visible
      title={t('groups.rename.item')}
      error={error ? failureMessage(error.code) : undefined}
      confirm={{ label: t('common.save'), busy: isPending, onPress: save }}
      onClose={onClose}
    >
      <GroupNameField draft={draft} onSubmit={save} />
    </Dialog>
  );
}
