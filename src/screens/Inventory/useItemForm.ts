import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Item} from '../../domain/records';
import {
  useCollection,
  useDiscardGuard,
  useEnqueue,
  usePendingOp,
} from '../../hooks';
import {createItem, updateItem} from '../../sync/operations/items.operations';
import {hasChanges, pickChanges} from '../../utils/forms';
import {generateId} from '../../utils/ids';
import {
  buildItemSchema,
  getRejectedInput,
  type ItemFormValues,
  toFormValues,
  toItemFields,
} from './itemForm';

interface ItemFormOptions {
  item: Item | undefined;
  scannedCode?: string;
  operationId?: string;
}

export function useItemForm({item, scannedCode, operationId}: ItemFormOptions) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const enqueue = useEnqueue(operationId);
  const rejectedInput = getRejectedInput(usePendingOp(operationId));
  // Changes are measured against the item as the user saw it, so a teammate's edit survives.
  const [original] = useState(item);
  const [itemId] = useState(() => item?.id ?? rejectedInput.id ?? generateId());

  const buildRequests = (values: ItemFormValues) => {
    const fields = toItemFields(values);
    if (!original) {
      return [createItem({id: itemId, ...fields})];
    }
    const changes = pickChanges(toItemFields(toFormValues(original)), fields);
    return hasChanges(changes) ? [updateItem({itemId, changes})] : [];
  };

  const form = useFormik({
    initialValues: toFormValues({
      assetTag: scannedCode,
      ...original,
      ...rejectedInput,
    }),
    validationSchema: buildItemSchema(t, items, itemId),
    async onSubmit(values) {
      if (await enqueue(...buildRequests(values))) {
        leave();
      }
    },
  });
  const leave = useDiscardGuard(form.dirty);
  return {form, leave};
}
