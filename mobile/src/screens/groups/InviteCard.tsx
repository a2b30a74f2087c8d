import type { Group } from '@ayah-grove/core/contract';
import { createURL } from 'expo-linking';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandCard, Button, Notice, Stack, Text } from '../../components';
import { useStores } from '../../hooks/useStores';
import { isolate } from '../../i18n';
import { themedStyles } from '../../theme';

interface Props {
  group: Group;
  /** Opens the share sheet unasked, as for a new group. `onShare` should turn it off. */
  shareNow: boolean;
  onShare: () => void;
}

export function InviteCard({ group, shareNow, onShare }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  const [failed, setFailed] = useState(false);
  const code = group.inviteCode;

  async function share(): Promise<void> {
    onShare();
    const link = createURL(`join/${code}`);
    const message = t('groups.invite.message', { name: isolate(group.name), code, link });
    await stores.share.open(message).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }

  // Nudges become possible with a first group, so this is when the system's prompt makes sense.
  const welcome = useEffectEvent(() => share().then(stores.inbox.getState().askPermission));
  useEffect(() => {
    if (shareNow) void welcome();
  }, [shareNow]);

  return (
    <>
      <BrandCard>
        <Stack gap="xs">
          <Text variant="eyebrow" tone="onBrand" centred>
            {t('groups.invite.code')}
          </Text>
          <Text
            selectable
            variant="title"
            tone="shine"
            centred
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {code}
          </Text>
        </Stack>
        <Button
          kind="reward"
          icon="share-outline"
          label={t('groups.invite.share')}
          onPress={() => void share()}
        />
      </BrandCard>
      {failed && <Notice kind="problem" text={t('groups.invite.shareFailed')} />}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ code: { letterSpacing: space.xs } }));
