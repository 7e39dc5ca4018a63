import {useRecord} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {ClosedCheckoutView} from './ClosedCheckoutView';
import {OpenCheckoutView} from './OpenCheckoutView';

export function CheckoutDetailScreen({route}: ScreenProps<'CheckoutDetail'>) {
  const {checkoutId} = route.params;
  const checkout = useRecord('checkouts', checkoutId);
  return checkout ? (
    <OpenCheckoutView checkout={checkout} />
  ) : (
    <ClosedCheckoutView checkoutId={checkoutId} />
  );
}
