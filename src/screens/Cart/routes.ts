import type {ScreenDefinition} from '../../navigation/types';

export type CartRoutes = {
  Scanner: {mode?: 'checkout' | 'return'} | undefined;
  Cart: undefined;
};

export const CART_SCREENS: ScreenDefinition[] = [];
