import type { ComponentType } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { StackProps, StackRoutes, TabProps, TabRoutes } from './types';

type StackScreens = {
  [Route in Exclude<keyof StackRoutes, 'Tabs'>]?: ComponentType<StackProps<Route>>;
};
type TabScreens = { [Route in keyof TabRoutes]?: ComponentType<TabProps<Route>> };

export const stackScreens: StackScreens = {};

export const tabScreens: TabScreens = {
  Home: HomeScreen,
};
