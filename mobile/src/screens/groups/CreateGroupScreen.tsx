import { parseGroupName } from '@ayah-grove/core/input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Notice, Screen, Text, useDraft } from '../../components';
import { failureMessage } from '../../i18n';
import type { StackProps } from '../../navigation/types';
import { GroupNameField } from './GroupNameField';
import { useGroupAction } from './useGroupAction';

export function CreateGroupScreen({ navigation }: StackProps<'CreateGroup'>): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(parseGroupName);
  const { mutate, isPending, isSuccess, error } = useGroupAction('createGroup');

  function create(): void {
    // The button can still be pressed while this screen slides away.
    if (isSuccess) return;
    draft.submit(name =>
      mutate(
        { body: { name } },
        { onSuccess: ({ id }) => navigation.replace('GroupDetail', { groupId: id, share: true }) },
      ),
    );
  }

  return (
    <Screen
      header={<Header title={t('groups.create.title')} onBack={navigation.goBack} />}
      footer={<Button label={t('groups.create.title')} busy={isPending} onPress={create} />}
    >
      <Text tone="inkSoft">{t('groups.create.body')}</Text>
      <GroupNameField draft={draft} onSubmit={create} />
      {error && <Notice kind="problem" text={failureMessage(error.code)} />}
    </Screen>
  );
}
