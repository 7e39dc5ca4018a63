import {useMemo} from 'react';
import {type Cart, type CartPlan, planCart} from '../../domain/cart';
import {useAppSelector, useCollection, useCurrentMember} from '../../hooks';

export function useCart(): {cart: Cart; plan: CartPlan} {
  const cart = useAppSelector(state => state.cart);
  const items = useCollection('items');
  const memberId = useCurrentMember().id;
  const plan = useMemo(
    () => planCart(items, cart, memberId),
    [items, cart, memberId],
  );
  return {cart, plan};
}
