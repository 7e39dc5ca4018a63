import {type FormikValues, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnyObjectSchema} from 'yup';
import {useConfirm} from '../../components';
import {useDiscardGuard, useEnqueue} from '../../hooks';
import type {OperationRequest} from '../../sync/operations/defineOperation';
import {hasChanges, pickChanges} from '../../utils/forms';

interface RecordFormOptions<Values, Fields> {
  /** The values of the stored record, or undefined for a new one. */
  storedValues: Values | undefined;
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  /** The rejected operation that the editor reopens. */
  operationId: string | undefined;
  toFields(values: Values): Fields;
  buildCreation(fields: Fields): OperationRequest;
  buildUpdate(changes: Partial<Fields>): OperationRequest;
  /** Runs after validation. If it resolves with false, nothing is saved. */
  confirmSave?(values: Values): Promise<boolean>;
}

/** A form that creates a record on its first save, and from then on sends only what changed. */
export function useRecordForm<
  Values extends FormikValues,
  Fields extends object,
>(options: RecordFormOptions<Values, Fields>) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  // Changes are measured against the record as the user saw it, so a teammate's edit survives.
  const [baseline, setBaseline] = useState({
    values: options.storedValues,
    operationId: options.operationId,
  });
  const enqueue = useEnqueue(baseline.operationId);

  const buildRequests = (values: Values): OperationRequest[] => {
    const fields = options.toFields(values);
    if (!baseline.values) {
      return [options.buildCreation(fields)];
    }
    const changes = pickChanges(options.toFields(baseline.values), fields);
    return hasChanges(changes) ? [options.buildUpdate(changes)] : [];
  };

  const form = useFormik({
    initialValues: options.initialValues,
    validationSchema: options.validationSchema,
    async onSubmit(values, {resetForm}): Promise<boolean> {
      const isConfirmed = (await options.confirmSave?.(values)) ?? true;
      const isSaved = isConfirmed && (await enqueue(...buildRequests(values)));
      if (isSaved) {
        setBaseline({values, operationId: undefined});
        resetForm({values});
      }
      return isSaved;
    },
  });
  const leave = useDiscardGuard(form.dirty);

  /** Resolves with whether the record is stored. */
  const saveForm = async (): Promise<boolean> =>
    // Formik resolves with the result of onSubmit, or with undefined if a field is invalid.
    (await form.submitForm()) === true;

  const saveAndLeave = async (): Promise<void> => {
    if (await saveForm()) {
      leave();
    }
  };

  const deleteAndLeave = async (
    request: OperationRequest,
    question: {title: string; message: string},
  ): Promise<void> => {
    const isConfirmed = await confirm({
      ...question,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await enqueue(request))) {
      leave();
    }
  };

  return {form, saveForm, saveAndLeave, deleteAndLeave};
}
