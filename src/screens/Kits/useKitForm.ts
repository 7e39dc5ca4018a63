import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {array, object} from 'yup';
import {getIdListChange} from '../../domain/idLists';
import {type Kit, MAX_KIT_ITEM_COUNT} from '../../domain/kits';
import {usePendingOp, useRecordForm} from '../../hooks';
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

function toKitValues(kit: KitFormValues | undefined): KitFormValues {
  return {name: kit?.name ?? '', itemIds: kit?.itemIds ?? []};
}

export function useKitForm({kit, newId, operationId}: KitFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const operation = usePendingOp(operationId);
  const input = isOperationOf(operation, createKit) ? operation.payload : kit;
  const [kitId] = useState(() => input?.id ?? newId ?? generateId());

  const recordForm = useRecordForm({
    storedValues: kit && toKitValues(kit),
    initialValues: toKitValues(input),
    validationSchema: object({
      name: buildRequiredText(t),
      itemIds: array().max(
        MAX_KIT_ITEM_COUNT,
        t('kits.tooMany', {max: MAX_KIT_ITEM_COUNT}),
      ),
    }),
    operationId,
    toFields: values => ({...values, name: values.name.trim()}),
    mergedFields: ['itemIds'],
    buildCreation: fields => createKit({id: kitId, ...fields}),
    buildUpdate({name, itemIds}, baseFields) {
      const change = itemIds && getIdListChange(baseFields.itemIds, itemIds);
      return [
        ...(name ? [renameKit({kitId, name})] : []),
        ...(change ? [changeKitItems({kitId, change})] : []),
      ];
    },
  });

  const confirmDeletion = () =>
    recordForm.deleteAndLeave(
      deleteKit({kitId}),
      {
        title: t('kits.delete.title', {name: kit?.name}),
        message: t('kits.delete.message'),
      },
      () => closeRecordScreens(navigation, RouteName.ShootKit),
    );

  return {...recordForm, confirmDeletion};
}
