import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { themedStyles } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

/** A titled panel at the foot of the screen. */
export function Sheet({ children, ...overlay }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay {...overlay} place="bottom">
      <Row>
        <Text variant="heading" heading={2} style={styles.title}>
          {overlay.title}
        </Text>
        <IconButton
          kind="bare"
          icon="close"
          label={t('common.close')}
          onPress={overlay.onClose}
          style={styles.close}
        />
      </Row>
      {children}
    </Overlay>
  );
}

export interface MenuItem {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => void;
}

type MenuProps = Pick<OverlayProps, 'visible' | 'title' | 'onClose'> & { items: MenuItem[] };

/** A sheet of actions. It closes itself, then runs the one picked. */
export function Menu({ items, ...sheet }: MenuProps): ReactNode {
  const styles = useStyles();
  const picked = useRef<MenuItem>(undefined);
  const runPicked = (): void => {
    picked.current?.onPress();
    picked.current = undefined;
  };
  const pick = (item: MenuItem): void => {
    picked.current = item;
    sheet.onClose();
    // iOS cannot present a dialog or the share sheet until this one has gone.
    if (Platform.OS !== 'ios') runPicked();
  };
  return (
    <Sheet {...sheet} onDismiss={runPicked}>
      <View style={styles.items}>
        {items.map(item => (
          <ListRow
            key={item.label}
            label={item.label}
            icon={item.icon}
            tone={item.danger ? 'slipInk' : undefined}
            onPress={() => pick(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ space }) => ({
  title: { flex: 1 },
  close: { margin: -space.md },
  items: { marginHorizontal: -space.lg },
}));
