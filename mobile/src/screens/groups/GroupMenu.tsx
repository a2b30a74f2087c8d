import type { Group } from '@ayah-grove/core/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Menu, type IconName } from '../../components';
import { ConfirmCall, RenameDialog } from './GroupDialogs';

const ICONS = {
  rename: 'create-outline',
  regenerate: 'refresh',
  remove: 'person-remove-outline',
  leave: 'exit-outline',
  delete: 'trash-outline',
} satisfies Record<string, IconName>;

type Tool = keyof typeof ICONS;

interface Props {
  group: Group;
  isOwner: boolean;
  onRemoveMembers: () => void;
  /** The user has left the group, or deleted it. */
  onGone: () => void;
}

export function GroupMenu({ group, isOwner, onRemoveMembers, onGone }: Props): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Tool | 'menu'>();
  const close = (): void => setShown(undefined);
  const alone = group.members.length === 1;
  const tools = (Object.keys(ICONS) as Tool[]).filter(tool =>
    isOwner ? tool !== 'remove' || !alone : tool === 'leave',
  );
  const asking = (tool: 'regenerate' | 'leave' | 'delete') => ({
    request: { params: { groupId: group.id } },
    title: t(`groups.${tool}.title`),
    confirm: t(`groups.${tool}.confirm`),
    onClose: close,
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('groups.options')}
        onPress={() => setShown('menu')}
      />
      <Menu
        visible={shown === 'menu'}
        title={t('groups.options')}
        onClose={close}
        items={tools.map(tool => ({
          label: t(`groups.${tool}.item`),
          icon: ICONS[tool],
          danger: tool === 'leave' || tool === 'delete',
          onPress: tool === 'remove' ? onRemoveMembers : () => setShown(tool),
        }))}
      />
      {shown === 'rename' && <RenameDialog group={group} onClose={close} />}
      {shown === 'regenerate' && (
        <ConfirmCall {...asking(shown)} call="regenerateCode" body={t('groups.regenerate.body')} />
      )}
      {shown === 'leave' && (
        <ConfirmCall
          {...asking(shown)}
          call="leaveGroup"
          body={t(`groups.leave.${alone ? 'asLast' : isOwner ? 'asOwner' : 'asMember'}`)}
          onDone={onGone}
        />
      )}
      {shown === 'delete' && (
        <ConfirmCall
          {...asking(shown)}
          call="deleteGroup"
          body={t('groups.delete.body')}
          onDone={onGone}
        />
      )}
    </>
  );
}
