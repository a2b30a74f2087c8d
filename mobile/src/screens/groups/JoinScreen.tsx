import type { InvitePreview } from '@ayah-grove/core/contract';
import { INVITE_CODE_LENGTH, parseInviteCode } from '@ayah-grove/core/input';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  BrandCard,
  Button,
  Field,
  Header,
  Name,
  Notice,
  OfflineView,
  Screen,
  Stack,
  Text,
  useAnnouncement,
  useDraft,
} from '../../components';
import { useSlice } from '../../hooks/useStores';
import { failureMessage } from '../../i18n';
import type { StackProps } from '../../navigation/types';
import { useGroupAction } from './useGroupAction';

/** Another invite link, opened while this screen is up, starts it afresh. */
export function JoinScreen(props: StackProps<'Join'>): ReactNode {
  return <JoinForm key={props.route.params?.code} {...props} />;
}

function JoinForm({ navigation, route }: StackProps<'Join'>): ReactNode {
  const { t } = useTranslation();
  const linked = route.params?.code;
  const draft = useDraft(parseInviteCode, linked);
  const preview = useGroupAction('previewInvite');
  const joining = useGroupAction('joinGroup');
  const askPermission = useSlice('inbox', inbox => inbox.askPermission);

  const find = (): void =>
    draft.submit(code => preview.mutate({ body: { code } }, { onSuccess: Keyboard.dismiss }));

  const join = (): void =>
    draft.submit(code =>
      joining.mutate(
        { body: { code } },
        {
          onSuccess({ id }) {
            navigation.replace('GroupDetail', { groupId: id });
            void askPermission();
          },
        },
      ),
    );

  function type(text: string): void {
    const parsed = parseInviteCode(text);
    // A pasted link or message is too long for the field, so it shrinks to its code.
    draft.field.onChangeText(parsed.ok && text.length > INVITE_CODE_LENGTH ? parsed.value : text);
    preview.reset();
    joining.reset();
  }

  const followLink = useEffectEvent(find);
  useEffect(() => {
    if (linked) followLink();
  }, [linked]);

  const header = <Header title={t('groups.join.title')} onBack={navigation.goBack} />;
  const refusal = preview.error?.code;
  if (refusal && refusal !== 'invite_not_found' && refusal !== 'too_many_tries') {
    return (
      <Screen header={header}>
        <OfflineView onRetry={find} />
      </Screen>
    );
  }

  const found = preview.data;
  const next = !found ? 'find' : found.alreadyMember ? 'open' : 'confirm';
  return (
    <Screen
      header={header}
      footer={
        <>
          {joining.error && <Notice kind="problem" text={failureMessage(joining.error.code)} />}
          <Button
            label={t(`groups.join.${next}`)}
            busy={preview.isPending || joining.isPending}
            onPress={found ? join : find}
          />
        </>
      }
    >
      <Field
        kind="code"
        autoFocus={!linked}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="search"
        label={t('groups.join.label')}
        hint={t('groups.join.hint', { count: INVITE_CODE_LENGTH })}
        value={draft.field.value}
        error={refusal ? failureMessage(refusal) : draft.field.error}
        onChangeText={type}
        onSubmitEditing={find}
      />
      {found && <PreviewCard {...found} />}
    </Screen>
  );
}

function PreviewCard({ name, memberCount, alreadyMember }: InvitePreview): ReactNode {
  const { t } = useTranslation();
  const members = t('groups.members', { count: memberCount });
  useAnnouncement(`${name}, ${members}`);
  return (
    <BrandCard>
      <Stack role="status" gap="xs">
        <Text variant="eyebrow" tone="shine">
          {members}
        </Text>
        <Name variant="title" tone="onBrand" heading={2}>
          {name}
        </Name>
      </Stack>
      <Text tone="onBrand">
        {t(alreadyMember ? 'groups.join.alreadyMember' : 'groups.join.sharing')}
      </Text>
    </BrandCard>
  );
}
