import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutsideCrew} from '../../domain/records';
import {
  useDeleteRecord,
  useDiscardGuard,
  useEnqueue,
  usePendingOp,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {openScreen} from '../../navigation/tabs';
import {
  createOutsideCrew,
  deleteOutsideCrew,
  updateOutsideCrew,
} from '../../sync/operations/crew.operations';
import {hasChanges, pickChanges} from '../../utils/forms';
import {generateId} from '../../utils/ids';
import {
  buildOutsideCrewSchema,
  getRejectedInput,
  type OutsideCrewFormValues,
  toFormValues,
  toOutsideCrewFields,
} from './outsideCrewForm';

export interface OutsideCrewFormOptions {
  person: OutsideCrew | undefined;
  newId?: string;
  operationId?: string;
}

export function useOutsideCrewForm({
  person,
  newId,
  operationId,
}: OutsideCrewFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord(operationId);
  const enqueue = useEnqueue(operationId);
  const rejectedInput = getRejectedInput(usePendingOp(operationId));
  const [original] = useState(person);
  const [crewId] = useState(
    () => person?.id ?? rejectedInput.id ?? newId ?? generateId(),
  );

  const buildRequests = (values: OutsideCrewFormValues) => {
    const fields = toOutsideCrewFields(values);
    if (!original) {
      return [createOutsideCrew({id: crewId, ...fields})];
    }
    const changes = pickChanges(
      toOutsideCrewFields(toFormValues(original)),
      fields,
    );
    return hasChanges(changes) ? [updateOutsideCrew({crewId, changes})] : [];
  };

  const form = useFormik({
    initialValues: toFormValues({...original, ...rejectedInput}),
    validationSchema: buildOutsideCrewSchema(t),
    async onSubmit(values) {
      if (await enqueue(...buildRequests(values))) {
        leave();
      }
    },
  });
  const leave = useDiscardGuard(form.dirty);

  const confirmDeletion = async () => {
    const isDeleted = await deleteRecord(deleteOutsideCrew({crewId}), {
      title: t('crew.delete.title', {name: original?.name}),
      message: t('crew.delete.message'),
    });
    if (isDeleted) {
      leave(() => openScreen(navigation, RouteName.Crew));
    }
  };

  return {form, confirmDeletion};
}
