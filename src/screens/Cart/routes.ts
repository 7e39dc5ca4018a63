import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {CartScreen} from './CartScreen';
import {ScannerScreen} from './ScannerScreen';

export type CartRoutes = {
  [RouteName.Scanner]: {mode?: 'checkout' | 'return'} | undefined;
  [RouteName.Cart]: undefined;
};

export const CART_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Scanner, component: ScannerScreen, path: 'scan'},
  {name: RouteName.Cart, component: CartScreen, path: 'cart'},
];
