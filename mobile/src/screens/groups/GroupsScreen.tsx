import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen, StateView } from '../../components';
import { useServerData } from '../../hooks/useServer';
import type { TabProps } from '../../navigation/types';
import { GroupCard } from './GroupCard';
import { Unfetched } from './Unfetched';

export function GroupsScreen({ navigation }: TabProps<'Groups'>): ReactNode {
  const { t } = useTranslation();
  const list = useServerData('listGroups', {});
  const header = <Header title={t('common.tabs.Groups')} />;

  if (!list.isSuccess) {
    return (
      <Screen header={header}>
        <Unfetched result={list} />
      </Screen>
    );
  }

  const { groups } = list.data;
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            icon="add"
            label={t('groups.create.title')}
            onPress={() => navigation.navigate('CreateGroup')}
          />
          <Button
            kind="secondary"
            label={t('groups.join.title')}
            onPress={() => navigation.navigate('Join')}
          />
        </>
      }
    >
      {groups.length === 0 && (
        <StateView
          icon="people-outline"
          title={t('groups.list.emptyTitle')}
          body={t('groups.list.emptyBody')}
        />
      )}
      {groups.map(group => (
        <GroupCard
          key={group.id}
          group={group}
          onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
        />
      ))}
    </Screen>
  );
}
