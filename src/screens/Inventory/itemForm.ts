import type {TFunction} from 'i18next';
import {object} from 'yup';
import {normalizeCode} from '../../domain/codes';
import type {Collection} from '../../domain/Collection';
import {itemsByCodeKey} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import type {Schemas} from '../../services/types';
import {isOperationOf} from '../../sync/operations/defineOperation';
import {createItem, updateItem} from '../../sync/operations/items.operations';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {trimToNull} from '../../utils/forms';
import {buildOptionalText, buildRequiredText} from '../../utils/validation';

const MAX_TAG_LENGTH = 100;

export type ItemFormValues = ReturnType<typeof toFormValues>;

export function toFormValues(item: Schemas['ItemUpdate']) {
  return {
    name: item.name ?? '',
    assetTag: item.assetTag ?? '',
    serial: item.serial ?? '',
    category: item.category ?? '',
    location: item.location ?? '',
    isCase: item.isCase ?? false,
  };
}

export function toItemFields(values: ItemFormValues) {
  return {
    name: values.name.trim(),
    assetTag: values.assetTag.trim(),
    serial: trimToNull(values.serial),
    category: values.category.trim(),
    location: values.location.trim(),
    isCase: values.isCase,
  };
}

export function buildItemSchema(
  t: TFunction,
  items: Collection<Item>,
  itemId: string,
) {
  const isTagFree = (tag: string) =>
    itemsByCodeKey
      .find(items, normalizeCode(tag))
      .every(({id}) => id === itemId);
  return object({
    name: buildRequiredText(t),
    assetTag: buildRequiredText(t, MAX_TAG_LENGTH).test(
      'unique',
      t('inventory.errors.asset_tag_used'),
      (tag = '') => isTagFree(tag),
    ),
    serial: buildOptionalText(t),
    category: buildOptionalText(t),
    location: buildOptionalText(t),
  });
}

/** Returns what the user had entered for a rejected creation or edit. */
export function getRejectedInput(
  operation: PendingOp | undefined,
): Partial<Schemas['ItemCreate']> {
  if (isOperationOf(operation, createItem)) {
    return operation.payload;
  }
  return isOperationOf(operation, updateItem) ? operation.payload.changes : {};
}

export function getItemEditParams(operation: PendingOp) {
  if (isOperationOf(operation, updateItem)) {
    return {operationId: operation.id, itemId: operation.payload.itemId};
  }
  return isOperationOf(operation, createItem)
    ? {operationId: operation.id}
    : undefined;
}
