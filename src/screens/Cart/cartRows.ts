import type {TFunction} from 'i18next';
import type {CartMode, CartPlan} from '../../domain/cart';
import {searchItems} from '../../domain/inventory';
import type {Item} from '../../domain/records';

export interface CartRow {
  id: string;
  item: Item;
  isIncluded: boolean;
  /** The scanned case that brought this item. */
  parentCase?: Item;
  contentCount?: number;
  /** Undefined, unless the row is a case whose contents can be shown and hidden. */
  isExpanded?: boolean;
}

/** A return lists every item, each with its condition. A checkout lists a case as one row. */
export function buildCartRows(
  t: TFunction,
  plan: CartPlan,
  mode: CartMode,
  expandedCaseId: string | null,
): (CartRow | string)[] {
  const includedRows = plan.entries.flatMap(
    ({item, isIncluded, includedContents}): CartRow[] => {
      const contentRows = searchItems
        .sortRecords(includedContents)
        .map(content => ({
          id: content.id,
          item: content,
          isIncluded: true,
          parentCase: item,
        }));
      if (!isIncluded) {
        return contentRows;
      }
      const isExpandable = mode === 'checkout' && contentRows.length > 0;
      const row = {
        id: item.id,
        item,
        isIncluded,
        contentCount: includedContents.length,
        isExpanded: isExpandable ? item.id === expandedCaseId : undefined,
      };
      return mode === 'return' || row.isExpanded
        ? [row, ...contentRows]
        : [row];
    },
  );
  const excludedRows = plan.excludedItems.map(excluded => ({
    ...excluded,
    id: excluded.item.id,
    isIncluded: false,
  }));

  return [
    ...(includedRows.length > 0
      ? [
          t('common.itemCount', {count: plan.includedItems.length}),
          ...includedRows,
        ]
      : []),
    ...(excludedRows.length > 0
      ? [t(`cart.${mode}.excluded`), ...excludedRows]
      : []),
  ];
}
