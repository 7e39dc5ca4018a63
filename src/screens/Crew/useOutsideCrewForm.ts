import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutsideCrew} from '../../domain/records';
import {usePendingOp, useRecordForm} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {openScreen} from '../../navigation/tabs';
import {
  createOutsideCrew,
  deleteOutsideCrew,
  updateOutsideCrew,
} from '../../sync/operations/crew.operations';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import {
  buildOutsideCrewSchema,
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
  const input = {
    ...person,
    ...getRejectedInput(
      usePendingOp(operationId),
      createOutsideCrew,
      updateOutsideCrew,
    ),
  };
  const [crewId] = useState(() => input.id ?? newId ?? generateId());

  const recordForm = useRecordForm({
    storedValues: person && toFormValues(person),
    initialValues: toFormValues(input),
    validationSchema: buildOutsideCrewSchema(t),
    operationId,
    toFields: toOutsideCrewFields,
    buildCreation: fields => createOutsideCrew({id: crewId, ...fields}),
    buildUpdate: changes => updateOutsideCrew({crewId, changes}),
  });

  const confirmDeletion = () =>
    recordForm.deleteAndLeave(
      deleteOutsideCrew({crewId}),
      {
        title: t('crew.delete.title', {name: person?.name}),
        message: t('crew.delete.message'),
      },
      () => openScreen(navigation, RouteName.Crew),
    );

  return {...recordForm, confirmDeletion};
}
