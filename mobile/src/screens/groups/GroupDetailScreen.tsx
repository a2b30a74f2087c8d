import type { BoardRow } from '@ayah-grove/core/contract';
import { SECOND } from '@ayah-grove/core/progress';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Notice, Screen, StateView } from '../../components';
import { useServerData } from '../../hooks/useServer';
import { useSlice } from '../../hooks/useStores';
import { isolate } from '../../i18n';
import type { StackProps } from '../../navigation/types';
import { Board } from './Board';
import { ConfirmCall } from './GroupDialogs';
import { GroupMenu } from './GroupMenu';
import { InviteCard } from './InviteCard';
import { Unfetched } from './Unfetched';

/** Whoever has just shared an invite is watching for the first person to join. */
const REFRESH = 15 * SECOND;

export function GroupDetailScreen({ navigation, route }: StackProps<'GroupDetail'>): ReactNode {
  const { t } = useTranslation();
  const { groupId, share = false } = route.params;
  const ownId = useSlice('learner', learner => learner.profile.id);
  const result = useServerData('getGroup', { params: { groupId } }, REFRESH);
  const [pruning, setPruning] = useState(false);
  const [toRemove, setToRemove] = useState<BoardRow>();

  const gone = result.error?.code === 'not_found';
  // The menu outlasts a lost connection, and with it a new name that is half typed.
  const group = gone ? undefined : result.data;
  const removing = pruning && result.isSuccess && result.data.members.length > 1;
  const backToGroups = (): void => navigation.popTo('Tabs', { screen: 'Groups' });

  return (
    <Screen
      header={
        <Header
          title={group ? isolate(group.name) : t('groups.group')}
          subtitle={group && t('groups.members', { count: group.members.length })}
          onBack={navigation.goBack}
          trailing={
            group && (
              <GroupMenu
                group={group}
                isOwner={group.ownerId === ownId}
                onRemoveMembers={() => setPruning(true)}
                onGone={backToGroups}
              />
            )
          }
        />
      }
      footer={
        removing && <Button label={t('groups.board.done')} onPress={() => setPruning(false)} />
      }
    >
      {result.isSuccess ? (
        <>
          {!removing && (
            <InviteCard
              group={result.data}
              shareNow={share}
              onShare={() => navigation.setParams({ share: false })}
            />
          )}
          <Board group={result.data} ownId={ownId} onRemove={removing ? setToRemove : undefined} />
          {result.data.members.length === 1 && <Notice text={t('groups.invite.alone')} />}
        </>
      ) : gone ? (
        <StateView
          icon="people-outline"
          title={t('groups.gone.title')}
          body={t('groups.gone.body')}
          action={{ label: t('groups.gone.action'), onPress: backToGroups }}
        />
      ) : (
        <Unfetched result={result} />
      )}
      {toRemove && (
        <ConfirmCall
          call="removeMember"
          request={{ params: { groupId, userId: toRemove.userId } }}
          title={t('groups.remove.title', { name: isolate(toRemove.displayName) })}
          body={t('groups.remove.body')}
          confirm={t('groups.remove.confirm')}
          onClose={() => setToRemove(undefined)}
        />
      )}
    </Screen>
  );
}
