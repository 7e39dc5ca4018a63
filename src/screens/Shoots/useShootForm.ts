import {StackActions, useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Shoot} from '../../domain/shoots';
import {usePendingOp, useRecordForm, useToday, useWorkspace} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {openScreen} from '../../navigation/tabs';
import {
  createShoot,
  deleteShoot,
  updateShoot,
} from '../../sync/operations/shoots.operations';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import {
  buildShootCreation,
  buildShootSchema,
  buildShootUpdate,
  toFormValues,
  toShootFields,
} from './shootForm';

export interface ShootFormOptions {
  shoot: Shoot | undefined;
  day?: string;
  operationId?: string;
}

function buildBlankShoot(day: string, currency: string): Shoot {
  return {
    id: generateId(),
    name: '',
    start: day,
    end: day,
    location: '',
    crewIds: [],
    kitIds: [],
    travelRatePerDay: '0.00',
    currency,
  };
}

export function useShootForm({shoot, day = '', operationId}: ShootFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rejectedInput = getRejectedInput(
    usePendingOp(operationId),
    createShoot,
    updateShoot,
  );
  const {currency} = useWorkspace();
  const today = useToday();
  // `day` can come from a link.
  const firstDay = moment(day, 'YYYY-MM-DD', true).isValid() ? day : today;
  const [input] = useState(() => ({
    ...(shoot ?? buildBlankShoot(firstDay, currency)),
    ...rejectedInput,
  }));
  const shootId = input.id;

  const recordForm = useRecordForm({
    storedValues: shoot && toFormValues(shoot),
    initialValues: toFormValues(input),
    validationSchema: buildShootSchema(t),
    operationId,
    toFields: toShootFields,
    mergedFields: ['crewIds', 'kitIds'],
    buildCreation: buildShootCreation,
    buildUpdate: buildShootUpdate,
  });

  const showNewShoot = () =>
    navigation.dispatch(StackActions.replace(RouteName.ShootDetail, {shootId}));
  const saveShoot = () =>
    recordForm.saveAndLeave(shoot ? undefined : showNewShoot);

  const confirmDeletion = () =>
    recordForm.deleteAndLeave(
      deleteShoot({shootId}),
      {
        title: t('shoots.delete.title', {name: shoot?.name}),
        message: t('shoots.delete.message'),
      },
      () => openScreen(navigation, RouteName.Shoots),
    );

  return {...recordForm, saveShoot, confirmDeletion};
}
