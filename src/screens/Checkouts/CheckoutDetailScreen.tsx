import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {ClosedCheckoutView} from './ClosedCheckoutView';
import {OpenCheckoutView} from './OpenCheckoutView';

export function CheckoutDetailScreen({
  route,
}: ScreenProps<RouteName.CheckoutDetail>) {
  const {checkoutId} = route.params;
  const checkout = useRecord('checkouts', checkoutId);
  return checkout ? (
    <OpenCheckoutView checkout={checkout} />
  ) : (
    <ClosedCheckoutView checkoutId={checkoutId} />
  );
}
