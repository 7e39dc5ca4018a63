import type {ScreenDefinition} from '../../navigation/types';
import {CartScreen} from './CartScreen';
import {ScannerScreen} from './ScannerScreen';

export type CartRoutes = {
  Scanner: {mode?: 'checkout' | 'return'} | undefined;
  Cart: undefined;
};

export const CART_SCREENS: ScreenDefinition[] = [
  {name: 'Scanner', component: ScannerScreen, path: 'scan'},
  {name: 'Cart', component: CartScreen, path: 'cart'},
];
