import type {LinkingOptions, ParamListBase} from '@react-navigation/native';
import {NavigatorName, type TabName} from './routeNames';
import {SCREENS} from './screens';
import {findTab, TAB_NAMES, TAB_SCREENS} from './tabs';

const PREFIXES = ['kitcall://'];

function getPaths(tab: TabName | undefined): Record<string, string> {
  return Object.fromEntries(
    SCREENS.flatMap(({name, path}) =>
      path !== undefined && findTab(name) === tab ? [[name, path]] : [],
    ),
  );
}

const tabs = Object.fromEntries(
  TAB_NAMES.map(tab => [
    tab,
    {initialRouteName: TAB_SCREENS[tab][0], screens: getPaths(tab)},
  ]),
);

export const APP_LINKING = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: NavigatorName.Main,
    screens: {
      [NavigatorName.Main]: {screens: {[NavigatorName.Tabs]: {screens: tabs}}},
      ...getPaths(undefined),
    },
  },
} as LinkingOptions<ParamListBase>;
