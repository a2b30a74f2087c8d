import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  /** The screen's main heading. It is large on a screen with no way back. */
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  onBrand?: boolean;
  /** Fills the middle, in place of a title. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  onClose,
  onBrand,
  children,
  trailing,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = onBrand ? 'onBrand' : 'ink';
  const look = { tone, kind: onBrand ? 'bare' : 'raised' } as const;
  return (
    <Row style={styles.bar}>
      {onBack && (
        <IconButton {...look} icon="arrow-back" label={t('common.back')} onPress={onBack} />
      )}
      {onClose && <IconButton {...look} icon="close" label={t('common.close')} onPress={onClose} />}
      <Stack fill gap="none">
        {title !== undefined && (
          <Text variant={(onBack ?? onClose) ? 'heading' : 'title'} tone={tone} heading={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="note" tone={onBrand ? 'shine' : 'inkSoft'}>
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  );
}

const useStyles = themedStyles(({ size }) => ({
  bar: { minHeight: size.target },
  trailing: { maxWidth: '60%' },
}));
