import {type FormikProps, useFormik} from 'formik';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mixed, object} from 'yup';
import {type ChecklistTemplate, MAX_STEP_COUNT} from '../../domain/checklists';
import {useDiscardGuard, useEnqueue, usePendingOp} from '../../hooks';
import {
  createChecklistTemplate,
  updateChecklistTemplate,
} from '../../sync/operations/checklists.operations';
import {hasChanges, pickChanges} from '../../utils/forms';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import {buildRequiredText} from '../../utils/validation';

export const MAX_STEP_LENGTH = 200;

/** The key identifies the step's input while the step moves. */
export interface StepField {
  key: string;
  text: string;
}

interface TemplateFormValues {
  name: string;
  steps: StepField[];
}

export interface TemplateFormOptions {
  template: ChecklistTemplate | undefined;
  operationId?: string;
}

export function createStepField(text = ''): StepField {
  return {key: generateId(), text};
}

/** Blank steps are left out. */
function getStepTexts(steps: StepField[] = []): string[] {
  return steps.map(({text = ''}) => text.trim()).filter(Boolean);
}

function buildTemplateSchema(t: TFunction) {
  return object({
    name: buildRequiredText(t),
    steps: mixed<StepField[]>()
      .test(
        'min',
        t('checklists.stepRequired'),
        steps => getStepTexts(steps).length > 0,
      )
      .test(
        'max',
        t('checklists.errors.too_many_steps'),
        steps => getStepTexts(steps).length <= MAX_STEP_COUNT,
      )
      .test('length', t('checklists.stepTooLong'), steps =>
        getStepTexts(steps).every(text => text.length <= MAX_STEP_LENGTH),
      ),
  });
}

export function useTemplateForm({template, operationId}: TemplateFormOptions): {
  form: FormikProps<TemplateFormValues>;
  leave: () => void;
} {
  const {t} = useTranslation();
  const enqueue = useEnqueue(operationId);
  const rejectedInput = getRejectedInput(
    usePendingOp(operationId),
    createChecklistTemplate,
    updateChecklistTemplate,
  );
  // Changes are measured against the template as the user saw it, so a teammate's edit survives.
  const [original] = useState(template);
  const [initialValues] = useState(() => {
    const {name = '', steps = ['']} = {...template, ...rejectedInput};
    return {name, steps: steps.map(createStepField)};
  });

  const buildRequests = (values: TemplateFormValues) => {
    const fields = {
      name: values.name.trim(),
      steps: getStepTexts(values.steps),
    };
    if (!original) {
      return [
        createChecklistTemplate({
          id: rejectedInput.id ?? generateId(),
          ...fields,
        }),
      ];
    }
    const changes = pickChanges(
      {name: original.name, steps: original.steps},
      fields,
    );
    const request = updateChecklistTemplate({
      templateId: original.id,
      changes: changes.steps
        ? {...changes, baseSteps: original.steps}
        : changes,
    });
    return hasChanges(changes) ? [request] : [];
  };

  const form = useFormik({
    initialValues,
    validationSchema: buildTemplateSchema(t),
    async onSubmit(values) {
      if (await enqueue(...buildRequests(values))) {
        leave();
      }
    },
  });
  const leave = useDiscardGuard(form.dirty);
  return {form, leave};
}
