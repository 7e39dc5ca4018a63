import {
  type ChecklistTarget,
  type ChecklistTemplate,
  mergeSteps,
  setStepChecked,
} from '../../domain/checklists';
import type {Collections} from '../../domain/records';
import type {Schemas} from '../../services/types';
import {defineOperation} from './defineOperation';

function getTemplateName(
  {templateId}: {templateId: string},
  data: Collections,
): string | undefined {
  return data.checklistTemplates.get(templateId)?.name;
}

export const createChecklistTemplate = defineOperation<ChecklistTemplate>({
  type: 'checklistTemplate.create',
  collection: 'checklistTemplates',
  buildRequest: body => ({method: 'POST', path: '/checklist-templates', body}),
  apply: (draft, template) =>
    draft.insertRecord('checklistTemplates', template),
  getTitle: (t, {name}) => t('checklists.operations.createTemplate', {name}),
  getCreatedIds: ({id}) => [id],
});

export const updateChecklistTemplate = defineOperation<{
  templateId: string;
  changes: Schemas['ChecklistTemplateUpdate'];
}>({
  type: 'checklistTemplate.update',
  collection: 'checklistTemplates',
  buildRequest: ({templateId, changes}) => ({
    method: 'PUT',
    path: `/checklist-templates/${templateId}`,
    body: changes,
  }),
  apply(draft, {templateId, changes: {name, steps, baseSteps}}) {
    const template = draft.getRecord('checklistTemplates', templateId);
    if (template) {
      draft.updateRecord('checklistTemplates', templateId, {
        name: name ?? template.name,
        steps: steps
          ? mergeSteps(baseSteps ?? template.steps, steps, template.steps)
          : template.steps,
      });
    }
  },
  getTitle: (t, _, name) => t('checklists.operations.updateTemplate', {name}),
  getSubject: getTemplateName,
});

export const deleteChecklistTemplate = defineOperation<{templateId: string}>({
  type: 'checklistTemplate.delete',
  collection: 'checklistTemplates',
  buildRequest: ({templateId}) => ({
    method: 'DELETE',
    path: `/checklist-templates/${templateId}`,
  }),
  apply: (draft, {templateId}) =>
    draft.deleteRecord('checklistTemplates', templateId),
  getTitle: (t, _, name) => t('checklists.operations.deleteTemplate', {name}),
  getSubject: getTemplateName,
});

export const startChecklistRun = defineOperation<
  ChecklistTarget & {
    id: string;
    templateId: string;
    snapshot: Schemas['ChecklistSnapshot'];
  }
>({
  type: 'checklistRun.start',
  collection: 'checklistRuns',
  buildRequest: body => ({method: 'POST', path: '/checklist-runs', body}),
  apply(draft, {snapshot, ...run}, {memberId, occurredAt}) {
    // A closed checkout exists without being in the replica, so only a shoot can be known gone.
    if (
      run.targetType === 'shoot' &&
      !draft.getRecord('shoots', run.targetId)
    ) {
      return;
    }
    draft.insertRecord('checklistRuns', {
      ...run,
      ...snapshot,
      checked: snapshot.steps.map(() => false),
      checkedBy: snapshot.steps.map(() => null),
      createdBy: memberId,
      createdAt: occurredAt,
    });
  },
  getTitle: (t, {snapshot: {name}}) =>
    t('checklists.operations.startRun', {name}),
  getCreatedIds: ({id}) => [id],
});

export const setChecklistStep = defineOperation<{
  runId: string;
  stepIndex: number;
  checked: boolean;
}>({
  type: 'checklistRun.setStep',
  collection: 'checklistRuns',
  buildRequest: ({runId, stepIndex, checked}) => ({
    method: 'PUT',
    path: `/checklist-runs/${runId}/steps/${stepIndex}`,
    body: {checked},
  }),
  apply(draft, {runId, stepIndex, checked}, {memberId}) {
    const run = draft.getRecord('checklistRuns', runId);
    if (run) {
      const changedRun = setStepChecked(run, stepIndex, checked, memberId);
      draft.updateRecord('checklistRuns', runId, changedRun);
    }
  },
  getTitle: (t, {checked}, step) =>
    t(`checklists.operations.${checked ? 'checkStep' : 'uncheckStep'}`, {step}),
  getSubject: ({runId, stepIndex}, data) =>
    data.checklistRuns.get(runId)?.steps[stepIndex],
});

export const deleteChecklistRun = defineOperation<{runId: string}>({
  type: 'checklistRun.delete',
  collection: 'checklistRuns',
  buildRequest: ({runId}) => ({
    method: 'DELETE',
    path: `/checklist-runs/${runId}`,
  }),
  apply: (draft, {runId}) => draft.deleteRecord('checklistRuns', runId),
  getTitle: (t, _, name) => t('checklists.operations.deleteRun', {name}),
  getSubject: ({runId}, data) => data.checklistRuns.get(runId)?.name,
});
