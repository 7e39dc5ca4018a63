import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components';
import {suggestAssetTag} from '../../domain/codes';
import type {Item} from '../../domain/records';
import {useCollection, usePendingOp, useRecordForm} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {linkNfcTag} from '../../sync/operations/itemCommands.operations';
import {
  createItem,
  deleteItem,
  updateItem,
} from '../../sync/operations/items.operations';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import {usePhotoDraft} from '../Photos/usePhotoDraft';
import {closeRecordScreens} from './closeRecordScreens';
import {
  buildItemSchema,
  getExtraCodes,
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
  const navigation = useNavigation();
  const items = useCollection('items');
  const rejectedOperation = usePendingOp(operationId);
  const rejectedInput = getRejectedInput(
    rejectedOperation,
    createItem,
    updateItem,
  );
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

  const recordForm = useRecordForm({
    storedValues: item && toFormValues(item),
    initialValues: toFormValues({
      assetTag: scannedCode && suggestAssetTag(scannedCode),
      ...item,
      ...rejectedInput,
    }),
    validationSchema: buildItemSchema(t, items, itemId),
    operationId,
    toFields: toItemFields,
    buildCreation: fields => [
      createItem({
        id: itemId,
        ...fields,
        codes: getExtraCodes(codes, fields.assetTag),
      }),
      ...(nfcUid ? [linkNfcTag({itemId, uid: nfcUid})] : []),
    ],
    buildUpdate: changes => updateItem({itemId, changes}),
    attachment: {
      isChanged: photo.isChanged,
      save: (values, saveRecord) =>
        photo.saveWithRecord(values.name.trim(), saveRecord),
    },
  });
  const {assetTag} = recordForm.form.values;

  const saveItem = () =>
    recordForm.saveAndLeave(() => {
      if (!item) {
        showToast(t('inventory.created', {assetTag: assetTag.trim()}));
      }
      navigation.goBack();
    });

  const confirmDeletion = () =>
    recordForm.deleteAndLeave(
      deleteItem({itemId}),
      {
        title: t('inventory.delete.title', {name: item?.name}),
        message: t('inventory.delete.message'),
      },
      () => closeRecordScreens(navigation, RouteName.ItemDetail),
    );

  return {
    ...recordForm,
    itemId,
    photo,
    extraCodes: getExtraCodes(codes, assetTag),
    saveItem,
    confirmDeletion,
  };
}
