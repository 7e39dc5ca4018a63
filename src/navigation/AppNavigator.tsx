import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type {ParamListBase} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {useWindowDimensions} from 'react-native';
import {useIsAdmin} from '../hooks/useData';
import {radii, useColors} from '../theme';
import {NavigatorName, type TabName} from './routeNames';
import {SCREENS} from './screens';
import {SideMenu} from './SideMenu';
import {TabBar} from './TabBar';
import {findTab, TAB_NAMES, TAB_SCREENS} from './tabs';

const RootStack = createNativeStackNavigator<ParamListBase>();
const TabStack = createNativeStackNavigator<ParamListBase>();
const Tabs = createBottomTabNavigator<ParamListBase>();
const Drawer = createDrawerNavigator<ParamListBase>();

// Each screen draws the charcoal header itself. A covered screen renders again when it is shown.
const SCREEN_OPTIONS = {headerShown: false, freezeOnBlur: true};
const MAX_MENU_WIDTH = 320;

function TabStackNavigator({route}: {route: {name: string}}) {
  const tab = route.name as TabName;
  return (
    <TabStack.Navigator
      initialRouteName={TAB_SCREENS[tab][0]}
      screenOptions={SCREEN_OPTIONS}>
      {SCREENS.filter(({name}) => findTab(name) === tab).map(
        ({name, component}) => (
          <TabStack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ),
      )}
    </TabStack.Navigator>
  );
}

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {TAB_NAMES.map(tab => (
        <Tabs.Screen key={tab} name={tab} component={TabStackNavigator} />
      ))}
    </Tabs.Navigator>
  );
}

const renderSideMenu = (props: DrawerContentComponentProps) => (
  <SideMenu {...props} />
);

function DrawerNavigator() {
  const colors = useColors();
  const window = useWindowDimensions();
  const drawerStyle = {
    width: Math.min(Math.round(window.width * 0.84), MAX_MENU_WIDTH),
    backgroundColor: 'transparent',
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: 'hidden' as const,
  };
  return (
    <Drawer.Navigator
      drawerContent={renderSideMenu}
      // The edge swipe belongs to the stacks, as Back.
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        swipeEdgeWidth: 0,
        overlayColor: colors.scrim,
        drawerStyle,
      }}>
      <Drawer.Screen name={NavigatorName.Tabs} component={TabNavigator} />
    </Drawer.Navigator>
  );
}

export function AppNavigator() {
  const isAdmin = useIsAdmin();
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name={NavigatorName.Main} component={DrawerNavigator} />
      {SCREENS.filter(
        ({name, isAdminOnly}) => !findTab(name) && (isAdmin || !isAdminOnly),
      ).map(({name, component, getId}) => (
        <RootStack.Screen
          key={name}
          getId={getId}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </RootStack.Navigator>
  );
}
