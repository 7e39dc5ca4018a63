import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {cartActions} from './cart.slice';

export function CartModeControl() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      isOnDark
      options={[
        {value: 'checkout', label: t('cart.checkout.mode')},
        {value: 'return', label: t('cart.return.mode')},
      ]}
      value={useAppSelector(state => state.cart.mode)}
      onChange={mode => dispatch(cartActions.changeCart({mode}))}
    />
  );
}
