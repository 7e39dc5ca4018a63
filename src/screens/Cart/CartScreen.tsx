import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  EmptyState,
  HeaderTextButton,
  ItemPickerSheet,
  ListScreen,
  Notice,
  useConfirm,
} from '../../components';
import type {Item} from '../../domain/records';
import {useAppDispatch, useToday, useWorkspace} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {getDateInTimeZone} from '../../utils/dates';
import {BookingWarning} from '../Bookings/BookingWarning';
import {cartActions} from './cart.slice';
import {CartModeControl} from './CartModeControl';
import {buildCartRows, type CartRow} from './cartRows';
import {CheckoutTerms} from './CheckoutTerms';
import {ConditionSheet} from './ConditionSheet';
import {ExcludedItemRow} from './ExcludedItemRow';
import {IncludedItemRow} from './IncludedItemRow';
import {useCart} from './useCart';
import {useConfirmCart} from './useConfirmCart';

export function CartScreen({navigation}: ScreenProps<RouteName.Cart>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const today = useToday();
  const {timeZone} = useWorkspace();
  const {cart, plan} = useCart();
  const [expandedCaseId, setExpandedCaseId] = useState<string | null>(null);
  const [inspectedItem, setInspectedItem] = useState<Item | null>(null);
  const [isSearching, setIsSearching] = useState(false);

  const rows = useMemo(
    () => buildCartRows(t, plan, cart.mode, expandedCaseId),
    [t, plan, cart.mode, expandedCaseId],
  );
  const includedIds = useMemo(
    () => plan.includedItems.map(item => item.id),
    [plan],
  );
  const count = includedIds.length;

  const confirmCart = useConfirmCart(() => {
    const isAboveScanner =
      navigation.getState().routes.at(-2)?.name === RouteName.Scanner;
    navigation.pop(isAboveScanner ? 2 : 1);
  });

  const clearCart = async () => {
    if (
      await confirm({
        title: t('cart.clear.title'),
        message: t('cart.clear.message'),
        confirmLabel: t('cart.clear.confirm'),
        isDestructive: true,
      })
    ) {
      dispatch(cartActions.resetCart({mode: cart.mode}));
    }
  };

  const openScanner = () =>
    navigation.navigate(RouteName.Scanner, {mode: cart.mode}, {pop: true});
  const toggleCase = ({id}: Item) =>
    setExpandedCaseId(id === expandedCaseId ? null : id);
  const toggleItem = ({id}: Item) =>
    dispatch(
      includedIds.includes(id) || cart.itemIds.includes(id)
        ? cartActions.removeItem(id)
        : cartActions.addItem(id),
    );

  const searchAction = {
    icon: Plus,
    label: t('cart.addBySearch'),
    onPress: () => setIsSearching(true),
  };

  const renderRow = (row: CartRow) => {
    if (!row.isIncluded) {
      return <ExcludedItemRow item={row.item} parentCase={row.parentCase} />;
    }
    if (cart.mode === 'return') {
      return <IncludedItemRow row={row} onPress={setInspectedItem} />;
    }
    return (
      <IncludedItemRow
        row={row}
        onPress={row.contentCount ? toggleCase : undefined}
      />
    );
  };

  const listHeader =
    cart.mode === 'return' ? (
      <Notice tone="info" text={t('cart.condition.instruction')} />
    ) : (
      <>
        <CheckoutTerms cart={cart} />
        <BookingWarning
          itemIds={includedIds}
          start={today}
          end={cart.dueAt ? getDateInTimeZone(cart.dueAt, timeZone) : today}
          excludedId={cart.shootId ?? undefined}
        />
      </>
    );

  return (
    <>
      <ListScreen
        title={t('cart.title')}
        actions={
          rows.length > 0 && (
            <HeaderTextButton
              label={t('cart.clear.action')}
              onPress={clearCart}
            />
          )
        }
        accessory={<CartModeControl />}
        listHeader={rows.length > 0 && listHeader}
        rows={rows}
        renderRow={renderRow}
        listFooter={
          rows.length > 0 && (
            <ButtonRow>
              <Button
                isCompact
                variant="secondary"
                icon={ScanLine}
                label={t('cart.scanMore')}
                onPress={openScanner}
              />
              <Button isCompact variant="secondary" {...searchAction} />
            </ButtonRow>
          )
        }
        emptyState={
          <EmptyState
            icon={ShoppingCart}
            title={t('cart.empty.title')}
            hint={t(`cart.empty.${cart.mode}Hint`)}
            action={{
              label: t('navigation.scan'),
              icon: ScanLine,
              onPress: openScanner,
            }}
            secondaryAction={searchAction}
          />
        }
        footer={
          rows.length > 0 && (
            <Button
              label={t(`cart.${cart.mode}.confirm`, {count})}
              isDisabled={count === 0}
              onPress={confirmCart}
            />
          )
        }
      />
      {inspectedItem && (
        <ConditionSheet
          item={inspectedItem}
          onClose={() => setInspectedItem(null)}
        />
      )}
      {isSearching && (
        <ItemPickerSheet
          title={t('cart.addBySearch')}
          selectedIds={[...cart.itemIds, ...includedIds]}
          onSelect={toggleItem}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
