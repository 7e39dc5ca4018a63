import {CommonActions, type NavigationAction} from '@react-navigation/native';
import type {AppRoutes} from './screens';
import type {RouteName} from './types';

/** The screens of each tab's stack, first screen first. Every other screen covers the tab bar. */
export const TAB_SCREENS = {
  HomeTab: ['Home', 'Checkouts'],
  InventoryTab: ['Inventory', 'Kits', 'Repairs'],
  ShootsTab: ['Shoots', 'Crew'],
  TasksTab: ['Tasks', 'Checklists'],
} as const satisfies Record<string, readonly RouteName[]>;

export type TabName = keyof typeof TAB_SCREENS;

export const TAB_NAMES = Object.keys(TAB_SCREENS) as TabName[];

export function findTab(routeName: RouteName): TabName | undefined {
  return TAB_NAMES.find(tab =>
    TAB_SCREENS[tab].some(name => name === routeName),
  );
}

/** Opens any screen from anywhere. `navigate` alone cannot reach a screen of another tab. */
export function openScreen<Name extends RouteName>(
  navigation: {dispatch(action: NavigationAction): void},
  name: Name,
  params?: AppRoutes[Name],
): void {
  const tab = findTab(name);
  const stackTarget = {screen: name, params, initial: false, pop: true};
  navigation.dispatch(
    tab
      ? CommonActions.navigate(
          'Main',
          {screen: 'Tabs', params: {screen: tab, params: stackTarget}},
          {pop: true},
        )
      : CommonActions.navigate(name, params),
  );
}
