import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../theme';
import { Button, type Action } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Words {
  title: string;
  body?: string;
  action?: Action;
  /** 1 where the screen has no other heading. */
  heading?: 1 | 2;
}

function Centred({
  figure,
  title,
  body,
  action,
  heading = 2,
}: Words & { figure: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.frame}>
      {figure}
      <Stack gap="sm" style={styles.words}>
        <Text variant="heading" heading={heading} centred>
          {title}
        </Text>
        {body !== undefined && (
          <Text tone="inkSoft" centred>
            {body}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

/** What a screen shows in place of its content when that is empty or has failed. */
export function StateView({ icon, ...words }: Words & { icon: IconName }): ReactNode {
  return <Centred {...words} figure={<IconDisc name={icon} size="discLarge" fill="panel" />} />;
}

export function LoadingView({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  return <Centred title={title ?? t('common.loading')} figure={<Spinner size="large" />} />;
}

export function OfflineView({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      body={t('common.offline.body')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  frame: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.md },
  words: { maxWidth: '100%' },
  action: { maxWidth: '100%', marginTop: space.sm, paddingHorizontal: space.xxl },
}));
