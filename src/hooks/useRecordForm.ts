import {type FormikValues, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnyObjectSchema} from 'yup';
import {useConfirm} from '../components/ConfirmProvider';
import type {OperationRequest} from '../sync/operations/defineOperation';
import {hasChanges, pickChanges} from '../utils/forms';
import {type DeletionPrompt, useDeleteRecord} from './useDeleteRecord';
import {buildDiscardConfirmation, useDiscardGuard} from './useDiscardGuard';
import {useEnqueue} from './useEnqueue';

type Requests = OperationRequest | OperationRequest[];

interface RecordFormOptions<Values, Fields> {
  /** The values of the stored record, or undefined for a new one. */
  storedValues: Values | undefined;
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  /** The rejected operation that the editor reopens. */
  operationId: string | undefined;
  toFields(values: Values): Fields;
  buildCreation(fields: Fields): Requests;
  /** `baseFields` are the fields as the user saw them before the edit. */
  buildUpdate(changes: Partial<Fields>, baseFields: Fields): Requests;
  /** Fields whose concurrent edits merge, such as id lists. They never cause the overwrite prompt. */
  mergedFields?: (keyof Fields)[];
  /** Input that Formik does not hold, such as a photo. `save` wraps the queueing of the record. */
  attachment?: {
    isChanged: boolean;
    save(values: Values, saveRecord: () => Promise<boolean>): Promise<boolean>;
  };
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
  const deleteRecord = useDeleteRecord(baseline.operationId);
  const {storedValues, toFields, mergedFields = [], attachment} = options;

  const diffValues = (
    from: Values | undefined,
    to: Values | undefined,
  ): Partial<Fields> =>
    from && to ? pickChanges(toFields(from), toFields(to)) : {};
  const remoteChanges = diffValues(baseline.values, storedValues);

  /** Asks if saving `values` would replace what a teammate stored since the editor opened. */
  const confirmOverwrite = async (values: Values): Promise<boolean> => {
    const unstoredChanges = diffValues(storedValues, values);
    const hasConflict = Object.keys(diffValues(baseline.values, values)).some(
      name =>
        name in remoteChanges &&
        name in unstoredChanges &&
        !mergedFields.includes(name as keyof Fields),
    );
    return (
      !hasConflict ||
      confirm({
        title: t('common.conflict.title'),
        message: t('common.conflict.message'),
        confirmLabel: t('common.conflict.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      })
    );
  };

  const buildRequests = (values: Values): OperationRequest[] => {
    if (!baseline.values) {
      return [options.buildCreation(toFields(values))].flat();
    }
    const changes = diffValues(baseline.values, values);
    return hasChanges(changes)
      ? [options.buildUpdate(changes, toFields(baseline.values))].flat()
      : [];
  };

  const form = useFormik({
    initialValues: options.initialValues,
    validationSchema: options.validationSchema,
    async onSubmit(values, {resetForm}): Promise<boolean> {
      const isConfirmed =
        (await confirmOverwrite(values)) &&
        ((await options.confirmSave?.(values)) ?? true);
      const saveRecord = () => enqueue(...buildRequests(values));
      const isSaved =
        isConfirmed &&
        (await (attachment
          ? attachment.save(values, saveRecord)
          : saveRecord()));
      if (isSaved) {
        setBaseline({values, operationId: undefined});
        resetForm({values});
      }
      return isSaved;
    },
  });
  const leave = useDiscardGuard(form.dirty || !!attachment?.isChanged);

  /** Resolves with whether the record is stored. */
  const saveForm = async (): Promise<boolean> =>
    // Formik resolves with the result of onSubmit, or with undefined if a field is invalid.
    (await form.submitForm()) === true;

  /** Leaves by going back, or by running `navigate`. So does `deleteAndLeave`. */
  const saveAndLeave = async (navigate?: () => void): Promise<void> => {
    if (await saveForm()) {
      leave(navigate);
    }
  };

  const deleteAndLeave = async (
    request: OperationRequest,
    prompt: DeletionPrompt,
    navigate?: () => void,
  ): Promise<void> => {
    if (await deleteRecord(request, prompt)) {
      leave(navigate);
    }
  };

  /** Replaces the form's values with the stored record, after asking if that discards input. */
  const reloadForm = async (): Promise<void> => {
    if (!form.dirty || (await confirm(buildDiscardConfirmation(t)))) {
      setBaseline({...baseline, values: storedValues});
      form.resetForm({values: storedValues});
    }
  };

  // During a save, the stored record changes before the baseline does.
  const isOutdated = hasChanges(remoteChanges) && !form.isSubmitting;

  return {form, isOutdated, saveForm, saveAndLeave, deleteAndLeave, reloadForm};
}
