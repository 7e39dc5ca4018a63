import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components';
import {suggestAssetTag} from '../../domain/codes';
import type {Item} from '../../domain/records';
import {
  useCollection,
  useDiscardGuard,
  useEnqueue,
  usePendingOp,
} from '../../hooks';
import {linkNfcTag} from '../../sync/operations/itemCommands.operations';
import {createItem, updateItem} from '../../sync/operations/items.operations';
import {hasChanges, pickChanges} from '../../utils/forms';
import {generateId} from '../../utils/ids';
import {usePhotoDraft} from '../Photos/usePhotoDraft';
import {
  buildItemSchema,
  getExtraCodes,
  getRejectedInput,
  type ItemFormValues,
  toFormValues,
  toItemFields,
} from './itemForm';

export interface ItemFormOptions {
  item: Item | undefined;
  /** A code, or the UID of a sticker, that identifies the new item. */
  scannedCode?: string;
  nfcUid?: string;
  operationId?: string;
}

export function useItemForm({
  item,
  scannedCode,
  nfcUid,
  operationId,
}: ItemFormOptions) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const enqueue = useEnqueue(operationId);
  const rejectedOperation = usePendingOp(operationId);
  const rejectedInput = getRejectedInput(rejectedOperation);
  // Changes are measured against the item as the user saw it, so a teammate's edit survives.
  const [original] = useState(item);
  const [itemId] = useState(() => item?.id ?? rejectedInput.id ?? generateId());
  const photo = usePhotoDraft(
    {collection: 'items', recordId: itemId},
    item?.photoUrl,
  );
  // Sending a code that another item has claimed would be rejected again.
  const rejectedCodes =
    rejectedOperation?.rejection?.code === 'code_used'
      ? []
      : rejectedInput.codes;
  const codes = scannedCode ? [scannedCode] : (rejectedCodes ?? []);

  const buildRequests = (values: ItemFormValues) => {
    const fields = toItemFields(values);
    if (!original) {
      const creation = createItem({
        id: itemId,
        ...fields,
        codes: getExtraCodes(codes, fields.assetTag),
      });
      return nfcUid
        ? [creation, linkNfcTag({itemId, uid: nfcUid})]
        : [creation];
    }
    const changes = pickChanges(toItemFields(toFormValues(original)), fields);
    return hasChanges(changes) ? [updateItem({itemId, changes})] : [];
  };

  const form = useFormik({
    initialValues: toFormValues({
      assetTag: scannedCode && suggestAssetTag(scannedCode),
      ...original,
      ...rejectedInput,
    }),
    validationSchema: buildItemSchema(t, items, itemId),
    async onSubmit(values) {
      const saveItem = () => enqueue(...buildRequests(values));
      if (await photo.saveWithRecord(values.name.trim(), saveItem)) {
        if (!original) {
          showToast(t('inventory.created', {assetTag: values.assetTag.trim()}));
        }
        leave();
      }
    },
  });
  const leave = useDiscardGuard(form.dirty || photo.isChanged);
  return {
    form,
    itemId,
    photo,
    extraCodes: getExtraCodes(codes, form.values.assetTag),
    leave,
  };
}
