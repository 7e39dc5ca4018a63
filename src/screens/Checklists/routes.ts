import type {ChecklistTarget} from '../../domain/checklists';
import type {ScreenDefinition} from '../../navigation/types';
import {
  createChecklistTemplate,
  updateChecklistTemplate,
} from '../../sync/operations/checklists.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {ChecklistRunScreen} from './ChecklistRunScreen';
import {ChecklistsScreen} from './ChecklistsScreen';
import {ChecklistStartScreen} from './ChecklistStartScreen';
import {TemplateEditScreen} from './TemplateEditScreen';

export type ChecklistsRoutes = {
  Checklists: undefined;
  ChecklistRun: {runId: string};
  ChecklistStart: ChecklistTarget | undefined;
  ChecklistTemplateEdit:
    {templateId?: string; operationId?: string} | undefined;
};

export const CHECKLISTS_SCREENS: ScreenDefinition[] = [
  {name: 'Checklists', component: ChecklistsScreen, path: 'checklists'},
  {
    name: 'ChecklistRun',
    component: ChecklistRunScreen,
    path: 'checklists/:runId',
  },
  {
    name: 'ChecklistStart',
    component: ChecklistStartScreen,
    path: 'start-checklist',
  },
  {
    name: 'ChecklistTemplateEdit',
    component: TemplateEditScreen,
    path: 'edit-checklist-template/:templateId?',
    getParamsToReopen: createReopenParamsGetter(
      createChecklistTemplate,
      updateChecklistTemplate,
      'templateId',
    ),
  },
];
