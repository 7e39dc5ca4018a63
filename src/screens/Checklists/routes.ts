import type {ChecklistTarget} from '../../domain/checklists';
import {RouteName} from '../../navigation/routeNames';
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
  [RouteName.Checklists]: undefined;
  [RouteName.ChecklistRun]: {runId: string};
  [RouteName.ChecklistStart]: ChecklistTarget | undefined;
  /** `newId` is the id that a new template gets. */
  [RouteName.ChecklistTemplateEdit]:
    {templateId?: string; newId?: string; operationId?: string} | undefined;
};

export const CHECKLISTS_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Checklists, component: ChecklistsScreen, path: 'checklists'},
  {
    name: RouteName.ChecklistRun,
    component: ChecklistRunScreen,
    path: 'checklists/:runId',
  },
  {
    name: RouteName.ChecklistStart,
    component: ChecklistStartScreen,
    path: 'start-checklist',
  },
  {
    name: RouteName.ChecklistTemplateEdit,
    component: TemplateEditScreen,
    path: 'edit-checklist-template/:templateId?',
    getParamsToReopen: createReopenParamsGetter(
      createChecklistTemplate,
      updateChecklistTemplate,
      'templateId',
    ),
  },
];
