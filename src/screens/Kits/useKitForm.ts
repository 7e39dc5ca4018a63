import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {array, object} from 'yup';
import {getIdListChange} from '../../domain/idLists';
import {type Kit, MAX_KIT_ITEM_COUNT} from '../../domain/kits';
import {
  useDeleteRecord,
  useDiscardGuard,
  useEnqueue,
  usePendingOp,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {isOperationOf} from '../../sync/operations/defineOperation';
import {
  changeKitItems,
  createKit,
  deleteKit,
  renameKit,
} from '../../sync/operations/kits.operations';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {generateId} from '../../utils/ids';
import {buildRequiredText} from '../../utils/validation';
import {closeRecordScreens} from '../Inventory/closeRecordScreens';

type KitFormValues = Pick<Kit, 'name' | 'itemIds'>;

export interface KitFormOptions {
  kit: Kit | undefined;
  newId?: string;
  operationId?: string;
}

export function getKitEditParams(operation: PendingOp) {
  return isOperationOf(operation, createKit)
    ? {operationId: operation.id}
    : undefined;
}

export function useKitForm({kit, newId, operationId}: KitFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord(operationId);
  const enqueue = useEnqueue(operationId);
  const operation = usePendingOp(operationId);
  const rejectedKit = isOperationOf(operation, createKit)
    ? operation.payload
    : undefined;
  // Changes are measured against the kit as the user saw it, so a teammate's edit survives.
  const [original] = useState(kit);
  const [kitId] = useState(
    () => (kit ?? rejectedKit)?.id ?? newId ?? generateId(),
  );
  const initialKit = original ?? rejectedKit;

  const buildRequests = ({name: typedName, itemIds}: KitFormValues) => {
    const name = typedName.trim();
    if (!original) {
      return [createKit({id: kitId, name, itemIds})];
    }
    const change = getIdListChange(original.itemIds, itemIds);
    return [
      ...(name === original.name ? [] : [renameKit({kitId, name})]),
      ...(change ? [changeKitItems({kitId, change})] : []),
    ];
  };

  const form = useFormik<KitFormValues>({
    initialValues: {
      name: initialKit?.name ?? '',
      itemIds: initialKit?.itemIds ?? [],
    },
    validationSchema: object({
      name: buildRequiredText(t),
      itemIds: array().max(
        MAX_KIT_ITEM_COUNT,
        t('kits.tooMany', {max: MAX_KIT_ITEM_COUNT}),
      ),
    }),
    async onSubmit(values) {
      if (await enqueue(...buildRequests(values))) {
        leave();
      }
    },
  });
  const leave = useDiscardGuard(form.dirty);

  const confirmDeletion = async () => {
    const isDeleted = await deleteRecord(deleteKit({kitId}), {
      title: t('kits.delete.title', {name: original?.name}),
      message: t('kits.delete.message'),
    });
    if (isDeleted) {
      leave(() => closeRecordScreens(navigation, RouteName.ShootKit));
    }
  };

  return {form, confirmDeletion};
}
