import {CommonActions, type NavigationAction} from '@react-navigation/native';
import {NavigatorName, RouteName, TabName} from './routeNames';
import type {AppRoutes} from './screens';

/** The screens of each tab's stack, first screen first. Every other screen covers the tab bar. */
export const TAB_SCREENS = {
  [TabName.Home]: [RouteName.Home, RouteName.Checkouts],
  [TabName.Inventory]: [RouteName.Inventory, RouteName.Kits, RouteName.Repairs],
  [TabName.Shoots]: [RouteName.Shoots, RouteName.Crew],
  [TabName.Tasks]: [RouteName.Tasks, RouteName.Checklists],
} as const satisfies Record<TabName, readonly RouteName[]>;

export const TAB_NAMES = Object.values(TabName);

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
          NavigatorName.Main,
          {
            screen: NavigatorName.Tabs,
            params: {screen: tab, params: stackTarget},
          },
          {pop: true},
        )
      : CommonActions.navigate(name, params),
  );
}
