import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigation,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { useSlice } from '../hooks/useStores';
import { useTheme, type Theme } from '../theme';
import { STACK_ROUTES, type Stage } from './routes';
import { stackScreens, tabScreens } from './screens';
import { TabBar } from './TabBar';
import type { StackRoutes, TabRoutes } from './types';
import type { Invite } from './useInvite';

const Root = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const routesOf = <Name extends string>(screens: Record<Name, unknown>) =>
  Object.entries(screens) as [Name, ComponentType][];

const navigationTheme = ({ colours, scheme }: Theme): NavigationTheme => ({
  dark: scheme === 'dark',
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colours.action,
    background: colours.canvas,
    card: colours.panel,
    text: colours.ink,
    border: colours.rule,
    notification: colours.slip,
  },
});

function Tabs({ first, invite }: { first: keyof TabRoutes; invite?: Invite }): ReactNode {
  const navigation = useNavigation();
  useEffect(() => {
    if (!invite) return;
    navigation.navigate('Join', { code: invite.code });
    invite.settle();
  }, [invite, navigation]);
  return (
    <Tab.Navigator
      initialRouteName={first}
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {routesOf(tabScreens).map(([name, screen]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

export function RootNavigator({ invite }: { invite?: Invite }): ReactNode {
  const theme = useTheme();
  const signedIn = useSlice('account', account => account.status === 'signedIn');
  const onboarded = useSlice('learner', learner => learner.onboarded);
  const stage: Stage = !signedIn ? 'signedOut' : onboarded ? 'learning' : 'onboarding';

  // Onboarding leads to choosing a surah; every other way in leads home.
  const [newcomer, setNewcomer] = useState(false);
  if (stage !== 'learning' && newcomer !== (stage === 'onboarding')) setNewcomer(!newcomer);

  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(theme), [theme])}
      direction="ltr"
      documentTitle={{ enabled: false }}
    >
      <Root.Navigator
        screenOptions={{ headerShown: false, animation: theme.reducedMotion ? 'fade' : 'default' }}
      >
        {stage === 'learning' && (
          <Root.Screen name="Tabs">
            {() => <Tabs first={newcomer ? 'Learn' : 'Home'} invite={invite} />}
          </Root.Screen>
        )}
        {routesOf(stackScreens)
          .filter(([name]) => STACK_ROUTES[name].stage === stage)
          .map(([name, screen]) => (
            <Root.Screen
              key={name}
              name={name}
              component={screen}
              options={STACK_ROUTES[name].options}
            />
          ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}
