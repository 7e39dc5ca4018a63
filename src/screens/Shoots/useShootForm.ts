import {StackActions, useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Shoot} from '../../domain/shoots';
import {
  useDeleteRecord,
  useDiscardGuard,
  useEnqueue,
  usePendingOp,
  useToday,
  useWorkspace,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {openScreen} from '../../navigation/tabs';
import {
  createShoot,
  deleteShoot,
} from '../../sync/operations/shoots.operations';
import {generateId} from '../../utils/ids';
import {
  buildEditRequests,
  buildShootSchema,
  getRejectedInput,
  toFormValues,
  toShoot,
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
  const deleteRecord = useDeleteRecord(operationId);
  const enqueue = useEnqueue(operationId);
  const rejectedInput = getRejectedInput(usePendingOp(operationId));
  const {currency} = useWorkspace();
  const today = useToday();
  // `day` can come from a link.
  const firstDay = moment(day, 'YYYY-MM-DD', true).isValid() ? day : today;
  const [original] = useState(
    () => shoot ?? buildBlankShoot(firstDay, currency),
  );

  const form = useFormik({
    initialValues: toFormValues({...original, ...rejectedInput}),
    validationSchema: buildShootSchema(t),
    async onSubmit(values) {
      const edited = toShoot(values);
      const requests = shoot
        ? buildEditRequests(original, edited)
        : [createShoot(edited)];
      const showNewShoot = () =>
        navigation.dispatch(
          StackActions.replace(RouteName.ShootDetail, {shootId: edited.id}),
        );
      if (await enqueue(...requests)) {
        leave(shoot ? undefined : showNewShoot);
      }
    },
  });
  const leave = useDiscardGuard(form.dirty);

  const confirmDeletion = async () => {
    const isDeleted = await deleteRecord(deleteShoot({shootId: original.id}), {
      title: t('shoots.delete.title', {name: original.name}),
      message: t('shoots.delete.message'),
    });
    if (isDeleted) {
      leave(() => openScreen(navigation, RouteName.Shoots));
    }
  };

  return {form, confirmDeletion};
}
