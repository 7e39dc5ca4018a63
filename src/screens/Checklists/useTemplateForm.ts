import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mixed, object} from 'yup';
import {type ChecklistTemplate, MAX_STEP_COUNT} from '../../domain/checklists';
import {usePendingOp, useRecordForm} from '../../hooks';
import {
  createChecklistTemplate,
  deleteChecklistTemplate,
  updateChecklistTemplate,
} from '../../sync/operations/checklists.operations';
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
  newId?: string;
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

function toTemplateValues({
  name = '',
  steps = [''],
}: Partial<ChecklistTemplate>): TemplateFormValues {
  return {
    name,
    steps: steps.map((text, index) => ({key: String(index), text})),
  };
}

export function useTemplateForm({
  template,
  newId,
  operationId,
}: TemplateFormOptions) {
  const {t} = useTranslation();
  const input = {
    ...template,
    ...getRejectedInput(
      usePendingOp(operationId),
      createChecklistTemplate,
      updateChecklistTemplate,
    ),
  };
  const [templateId] = useState(() => input.id ?? newId ?? generateId());

  const recordForm = useRecordForm({
    storedValues: template && toTemplateValues(template),
    initialValues: toTemplateValues(input),
    validationSchema: buildTemplateSchema(t),
    operationId,
    toFields: ({name, steps}) => ({
      name: name.trim(),
      steps: getStepTexts(steps),
    }),
    mergedFields: ['steps'],
    buildCreation: fields =>
      createChecklistTemplate({id: templateId, ...fields}),
    buildUpdate: (changes, baseFields) =>
      updateChecklistTemplate({
        templateId,
        changes: changes.steps
          ? {...changes, baseSteps: baseFields.steps}
          : changes,
      }),
  });

  const confirmDeletion = () =>
    recordForm.deleteAndLeave(deleteChecklistTemplate({templateId}), {
      title: t('checklists.deleteTemplate.title'),
      message: t('checklists.deleteTemplate.message'),
    });

  return {...recordForm, confirmDeletion};
}
