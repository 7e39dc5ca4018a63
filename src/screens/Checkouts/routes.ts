import type {ScreenDefinition} from '../../navigation/types';

export type CheckoutsRoutes = {
  Checkouts: {filter?: 'mine' | 'all' | 'overdue' | 'closed'} | undefined;
  CheckoutDetail: {checkoutId: string};
};

export const CHECKOUTS_SCREENS: ScreenDefinition[] = [];
