import {useTranslation} from 'react-i18next';
import {Button, ItemRow} from '../../components';
import {getAssigneeId, planTakeOver} from '../../domain/cart';
import type {Item} from '../../domain/records';
import {useAppSelector, usePersonName, useSession} from '../../hooks';
import {cartActions} from './cart.slice';

/** An item that stays behind, with the reason, and Take over if someone holds it. */
export function ExcludedItemRow({
  item,
  parentCase,
}: {
  item: Item;
  parentCase?: Item;
}) {
  const {t} = useTranslation();
  const {account, engine, store} = useSession();
  const cart = useAppSelector(state => state.cart);
  const holderName = usePersonName(item.holderId);
  const memberId = account.profile.id;
  const assigneeId = getAssigneeId(cart, memberId);

  const canTakeOver =
    cart.mode === 'checkout' && !!item.holderId && item.holderId !== assigneeId;
  const takeOverLabel = t(
    assigneeId === memberId ? 'cart.takeOver' : 'cart.handOver',
  );
  const takeOver = () =>
    store.dispatch(
      cartActions.takeOverItems(planTakeOver(engine.getData().items, item)),
    );
  const holderText =
    holderName &&
    (item.holderId === memberId
      ? t('cart.heldByYou')
      : t('cart.heldBy', {name: holderName}));

  return (
    <ItemRow
      item={item}
      subtitle={[
        parentCase && t('cart.fromCase', {name: parentCase.name}),
        holderText ?? (!parentCase && item.assetTag),
      ]}
      trailing={canTakeOver ? null : undefined}
      action={
        canTakeOver && (
          <Button
            isCompact
            variant="secondary"
            label={takeOverLabel}
            accessibilityLabel={`${takeOverLabel}: ${item.name}`}
            onPress={takeOver}
          />
        )
      }
    />
  );
}
