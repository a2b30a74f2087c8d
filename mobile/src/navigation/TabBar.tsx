import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { themedStyles } from '../theme';
import { TAB_ROUTES } from './routes';
import type { TabRoutes } from './types';

/** Five labels fit a small phone up to this size. Past it, iOS enlarges a tab that is held. */
const GROWTH_LIMIT = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const { icon } = TAB_ROUTES[name];
          const label = t(`common.tabs.${name}`);
          const active = index === state.index;
          const tone = active ? 'actionInk' : 'inkSoft';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={active}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.lozenge, active && styles.active]}>
                <Icon name={active ? icon : `${icon}-outline`} tone={tone} />
              </View>
              <Text variant="tab" tone={tone} maxFontSizeMultiplier={GROWTH_LIMIT}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  bar: { backgroundColor: colours.panel, borderTopWidth: size.hairline, borderColor: colours.rule },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    minHeight: size.tabBar,
    paddingHorizontal: space.xs,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
    borderRadius: radius.tile,
  },
  lozenge: {
    width: size.row,
    height: size.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.panel,
  },
  active: { backgroundColor: colours.actionWash },
}));
