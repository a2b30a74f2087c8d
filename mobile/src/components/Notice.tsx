import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles, useTheme } from '../theme';
import { TextButton, type Action } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  quiet: { ground: 'well', tone: 'inkSoft', icon: 'information-circle-outline' },
  message: { ground: 'rewardWash', tone: 'rewardInk', icon: 'notifications' },
  success: { ground: 'actionWash', tone: 'actionInk', icon: 'checkmark-circle' },
  problem: { ground: 'slipWash', tone: 'slipInk', icon: 'alert-circle' },
} as const;

interface Props {
  /** A problem or a success is spoken when it appears. */
  kind?: keyof typeof KINDS;
  title?: string;
  text: string;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

export function Notice({ kind = 'quiet', title, text, icon, action, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const look = KINDS[kind];
  const spoken = kind === 'problem' || kind === 'success';
  useAnnouncement(spoken ? text : undefined);
  return (
    <Card ground={look.ground} style={kind === 'message' && styles.gilded}>
      <Row align="flex-start">
        {!largeText && <Icon name={icon ?? look.icon} tone={look.tone} />}
        <Stack fill gap="none">
          <Stack gap="none" role={spoken ? 'alert' : undefined}>
            {title !== undefined && <Text variant="button">{title}</Text>}
            <Text
              variant={kind === 'quiet' ? 'note' : 'reading'}
              style={kind === 'quiet' && styles.small}
            >
              {text}
            </Text>
          </Stack>
          {action && (
            <TextButton
              {...action}
              tone={kind === 'quiet' ? 'actionInk' : look.tone}
              style={styles.action}
            />
          )}
        </Stack>
        {onDismiss && (
          <IconButton
            kind="bare"
            icon="close"
            tone="inkSoft"
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colours, size, space }) => ({
  gilded: { borderWidth: size.hairline, borderColor: colours.gilt },
  small: { paddingTop: space.xs / 2 },
  action: { alignSelf: 'flex-start', marginHorizontal: -space.sm, marginBottom: -space.md },
  dismiss: { margin: -space.md },
}));
