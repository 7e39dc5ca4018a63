import type {ChecklistTarget} from '../../domain/checklists';
import type {ScreenDefinition} from '../../navigation/types';
import {ChecklistRunScreen} from './ChecklistRunScreen';
import {ChecklistsScreen} from './ChecklistsScreen';
import {ChecklistStartScreen} from './ChecklistStartScreen';
import {TemplateEditScreen} from './TemplateEditScreen';
import {getTemplateEditParams} from './useTemplateForm';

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
    getParamsToReopen: getTemplateEditParams,
  },
];
