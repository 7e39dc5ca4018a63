import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Checkbox,
  DateRow,
  ItemRow,
  ListScreen,
  Pill,
  SyncPill,
} from '../../components';
import {getOpenItemIds} from '../../domain/checkouts';
import type {Checkout, Item} from '../../domain/records';
import {useCollection, useEnqueue} from '../../hooks';
import {changeDueDate} from '../../sync/operations/checkouts.operations';
import {spacing} from '../../theme';
import {useOpenCart} from '../Cart/useOpenCart';
import {ChecklistsSection} from '../Checklists/ChecklistsSection';
import {CheckoutSummary} from './CheckoutSummary';
import {ManifestButton} from './ManifestButton';

const compareByName = (first: Item, second: Item) =>
  first.name.localeCompare(second.name);

export function OpenCheckoutView({checkout}: {checkout: Checkout}) {
  const {t} = useTranslation();
  const enqueue = useEnqueue();
  const {replaceCart} = useOpenCart();
  const items = useCollection('items');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  const {openItems, rows} = useMemo(() => {
    const stillOut = items
      .getMany(getOpenItemIds(checkout))
      .sort(compareByName);
    const returned = items
      .getMany(checkout.returnedItemIds)
      .sort(compareByName);
    const returnedRows =
      returned.length > 0
        ? [t('checkouts.backSection', {count: returned.length}), ...returned]
        : [];
    return {
      openItems: stillOut,
      rows: [
        t('checkouts.outSection', {count: stillOut.length}),
        ...stillOut,
        ...returnedRows,
      ],
    };
  }, [checkout, items, t]);

  const checkedItems = openItems.filter(({id}) => checkedIds.includes(id));
  const setDueAt = (dueAt: string | null) =>
    enqueue(changeDueDate({checkoutId: checkout.id, dueAt}));

  const startReturn = () => {
    // An item that was reported missing comes back only when the user picks it.
    const presentItems = openItems.filter(
      ({id}) => !checkout.missingItemIds.includes(id),
    );
    const defaultItems = presentItems.length > 0 ? presentItems : openItems;
    const itemIds = (checkedItems.length > 0 ? checkedItems : defaultItems).map(
      ({id}) => id,
    );
    setCheckedIds([]);
    replaceCart({
      mode: 'return',
      itemIds,
      skippedItemIds: checkout.itemIds.filter(id => !itemIds.includes(id)),
    });
  };

  const renderRow = (item: Item) => {
    if (item.checkoutId !== checkout.id) {
      return <ItemRow item={item} />;
    }
    const isMissing = checkout.missingItemIds.includes(item.id);
    return (
      <ItemRow
        item={item}
        subtitle={item.assetTag}
        trailing={
          isMissing ? (
            <Pill tone="danger" label={t('common.itemStatus.missing')} />
          ) : null
        }
        action={
          <View style={styles.checkbox}>
            <Checkbox
              label={t('checkouts.selectItem', {name: item.name})}
              isChecked={checkedIds.includes(item.id)}
              onChange={isChecked =>
                setCheckedIds(
                  isChecked
                    ? [...checkedIds, item.id]
                    : checkedIds.filter(id => id !== item.id),
                )
              }
            />
          </View>
        }
      />
    );
  };

  return (
    <ListScreen
      title={t('checkouts.detailTitle')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <ManifestButton checkoutId={checkout.id} />
        </>
      }
      listHeader={
        <CheckoutSummary checkout={checkout}>
          <DateRow
            mode="datetime"
            label={t('checkouts.dueBack')}
            value={checkout.dueAt}
            onChange={setDueAt}
            onClear={() => setDueAt(null)}
          />
        </CheckoutSummary>
      }
      rows={rows}
      renderRow={renderRow}
      emptyState={null}
      listFooter={
        <ChecklistsSection targetType="checkout" targetId={checkout.id} />
      }
      footer={
        <Button
          label={
            checkedItems.length > 0
              ? t('cart.return.confirm', {count: checkedItems.length})
              : t('checkouts.returnAll')
          }
          onPress={startReturn}
        />
      }
    />
  );
}

const styles = StyleSheet.create({checkbox: {paddingLeft: spacing.xs}});
