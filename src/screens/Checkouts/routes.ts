import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {CheckoutDetailScreen} from './CheckoutDetailScreen';
import {CheckoutsScreen} from './CheckoutsScreen';

export type CheckoutsRoutes = {
  [RouteName.Checkouts]:
    {filter?: 'mine' | 'all' | 'overdue' | 'closed'} | undefined;
  [RouteName.CheckoutDetail]: {checkoutId: string};
};

export const CHECKOUTS_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Checkouts, component: CheckoutsScreen, path: 'checkouts'},
  {
    name: RouteName.CheckoutDetail,
    component: CheckoutDetailScreen,
    path: 'checkouts/:checkoutId',
  },
];
