import {useTranslation} from 'react-i18next';
import {showToast} from '../../components';
import {planCart} from '../../domain/cart';
import {useDevice, useEnqueue, useSession} from '../../hooks';
import {buildCheckoutRequests, buildReturnRequests} from './buildCartRequests';
import {cartActions} from './cart.slice';

/** Returns a function that queues the cart and empties it, and then calls `onConfirmed`. */
export function useConfirmCart(onConfirmed: () => void): () => Promise<void> {
  const {t} = useTranslation();
  const {haptics} = useDevice();
  const {account, engine, store} = useSession();
  const enqueue = useEnqueue();

  return async () => {
    // It reads the current state, not the rendered one: a second tap finds the cart empty.
    const {cart} = store.getState();
    const memberId = account.profile.id;
    const {includedItems} = planCart(engine.getData().items, cart, memberId);
    if (includedItems.length === 0) {
      return;
    }
    const requests =
      cart.mode === 'checkout'
        ? buildCheckoutRequests(cart, includedItems, memberId)
        : buildReturnRequests(
            cart,
            includedItems,
            t('cart.condition.defaultIssue'),
          );

    // Emptying the cart first puts both changes into one storage write.
    store.dispatch(cartActions.resetCart({}));
    if (await enqueue(...requests)) {
      haptics.playFeedback('success');
      showToast(t(`cart.${cart.mode}.done`, {count: includedItems.length}));
      onConfirmed();
    } else {
      store.dispatch(cartActions.resetCart(cart));
    }
  };
}
