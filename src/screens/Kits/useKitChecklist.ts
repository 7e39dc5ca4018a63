import {useState} from 'react';
import type {KitAction, KitProgress} from '../../domain/kitProgress';
import {expandCases} from '../../domain/kits';
import type {Item} from '../../domain/records';
import {useCollection} from '../../hooks';

export interface KitChecklist {
  /** What can be picked up, or returned. */
  listedItems: Item[];
  checkedItems: Item[];
  uncheckedItems: Item[];
  /** What a confirmation moves: the checked items, or the whole list if none is checked. */
  selectedItems: Item[];
  isChecked(item: Item): boolean;
  /** Sets `item` and, for a case, its listed contents. Returns how many items changed. */
  setChecked(item: Item, isChecked: boolean): number;
  clearChecks(): void;
}

/** The items of a pickup or a return, which the user checks off by scanning or by tapping. */
export function useKitChecklist(
  progress: KitProgress,
  action: KitAction,
): KitChecklist {
  const items = useCollection('items');
  const checkouts = useCollection('checkouts');
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const listedItems =
    action === 'pickUp' ? progress.availableItems : progress.outItems;
  const isChecked = (item: Item) => checkedIds.has(item.id);
  const checkedItems = listedItems.filter(isChecked);
  // An item that was reported missing comes back only if someone checks it off.
  const isMissing = (item: Item) =>
    checkouts.get(item.checkoutId)?.missingItemIds.includes(item.id);

  return {
    listedItems,
    checkedItems,
    uncheckedItems: listedItems.filter(item => !isChecked(item)),
    selectedItems:
      checkedItems.length > 0
        ? checkedItems
        : listedItems.filter(item => !isMissing(item)),
    isChecked,
    setChecked(item, shouldBeChecked) {
      const affectedIds = new Set(
        expandCases(items, [item.id])
          .filter(other => other.id === item.id || !isMissing(other))
          .map(({id}) => id),
      );
      const changedItems = listedItems.filter(
        other =>
          affectedIds.has(other.id) && isChecked(other) !== shouldBeChecked,
      );
      setCheckedIds(previousIds => {
        const ids = new Set(previousIds);
        changedItems.forEach(({id}) =>
          shouldBeChecked ? ids.add(id) : ids.delete(id),
        );
        return ids;
      });
      return changedItems.length;
    },
    clearChecks: () => setCheckedIds(new Set()),
  };
}
