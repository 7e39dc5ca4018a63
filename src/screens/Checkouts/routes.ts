import type {ScreenDefinition} from '../../navigation/types';
import {CheckoutDetailScreen} from './CheckoutDetailScreen';
import {CheckoutsScreen} from './CheckoutsScreen';

export type CheckoutsRoutes = {
  Checkouts: {filter?: 'mine' | 'all' | 'overdue' | 'closed'} | undefined;
  CheckoutDetail: {checkoutId: string};
};

export const CHECKOUTS_SCREENS: ScreenDefinition[] = [
  {name: 'Checkouts', component: CheckoutsScreen, path: 'checkouts'},
  {
    name: 'CheckoutDetail',
    component: CheckoutDetailScreen,
    path: 'checkouts/:checkoutId',
  },
];
