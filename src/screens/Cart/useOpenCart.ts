import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components';
import type {Cart} from '../../domain/cart';
import {useSession} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {cartActions} from './cart.slice';

type CartContent = Pick<Cart, 'mode' | 'itemIds'> & Partial<Cart>;

/** Each function opens the Cart screen, and asks first if it would lose what the cart holds. */
export function useOpenCart() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {store} = useSession();

  const replaceCart = async (content: CartContent): Promise<void> => {
    const count = store
      .getState()
      .cart.itemIds.filter(id => !content.itemIds.includes(id)).length;
    const canReplace =
      count === 0 ||
      (await confirm({
        title: t('cart.replace.title'),
        message: t('cart.replace.message', {count}),
        confirmLabel: t('cart.replace.confirm'),
        isDestructive: true,
      }));
    if (canReplace) {
      store.dispatch(cartActions.resetCart(content));
      navigation.navigate(RouteName.Cart);
    }
  };

  const addToCart = async (
    itemId: string,
    mode: Cart['mode'],
  ): Promise<void> => {
    if (store.getState().cart.mode !== mode) {
      return replaceCart({mode, itemIds: [itemId]});
    }
    store.dispatch(cartActions.addItem(itemId));
    navigation.navigate(RouteName.Cart);
  };

  return {addToCart, replaceCart};
}
