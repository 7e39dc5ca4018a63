import {useTranslation} from 'react-i18next';
import type {ScanFeedback} from '../../components';
import {planCart} from '../../domain/cart';
import {findPerson} from '../../domain/people';
import type {Item} from '../../domain/records';
import {useSession} from '../../hooks';
import {cartActions} from './cart.slice';

/** Returns a function that puts a scanned item in the cart, and says what came of it. */
export function useScanToCart(): (item: Item) => ScanFeedback {
  const {t} = useTranslation();
  const {account, engine, store} = useSession();
  const memberId = account.profile.id;

  const getIncludedItems = () =>
    planCart(engine.getData().items, store.getState().cart, memberId)
      .includedItems;

  const explainRefusal = ({name, holderId, status}: Item): ScanFeedback => {
    if (store.getState().cart.mode === 'return') {
      return {tone: 'warning', label: t('cart.scan.notOut', {name})};
    }
    if (holderId === memberId) {
      return {tone: 'warning', label: t('cart.heldByYou')};
    }
    const holder = findPerson(engine.getData(), holderId);
    return {
      tone: 'danger',
      label: holder
        ? t('cart.heldBy', {name: holder.name})
        : `${name}: ${t(`common.itemStatus.${status}`)}`,
    };
  };

  return item => {
    if (
      store.getState().cart.itemIds.length === 0 &&
      item.holderId === memberId
    ) {
      store.dispatch(cartActions.changeCart({mode: 'return'}));
    }
    const previousItems = getIncludedItems();
    if (previousItems.some(({id}) => id === item.id)) {
      return {
        tone: 'warning',
        label: t('cart.scan.alreadyAdded', {name: item.name}),
      };
    }

    store.dispatch(cartActions.addItem(item.id));
    const includedItems = getIncludedItems();
    const isAdded = includedItems.some(({id}) => id === item.id);
    if (isAdded) {
      return {tone: 'success', label: t('cart.scan.added', {name: item.name})};
    }
    // A refused checkout line stays in the cart, where it can be taken over.
    if (
      store.getState().cart.mode === 'return' &&
      includedItems.length === previousItems.length
    ) {
      store.dispatch(cartActions.removeItem(item.id));
    }
    return explainRefusal(item);
  };
}
