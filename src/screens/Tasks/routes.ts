import type {ScreenDefinition} from '../../navigation/types';
import {TaskDetailScreen} from './TaskDetailScreen';
import {TaskEditScreen} from './TaskEditScreen';
import {TasksScreen} from './TasksScreen';
import {getTaskEditParams} from './useTaskForm';

export type TasksRoutes = {
  Tasks: undefined;
  TaskDetail: {taskId: string};
  TaskEdit:
    {taskId?: string; shootId?: string; operationId?: string} | undefined;
};

export const TASKS_SCREENS: ScreenDefinition[] = [
  {name: 'Tasks', component: TasksScreen, path: 'tasks'},
  {name: 'TaskDetail', component: TaskDetailScreen, path: 'tasks/:taskId'},
  {
    name: 'TaskEdit',
    component: TaskEditScreen,
    path: 'edit-task/:taskId?',
    getParamsToReopen: getTaskEditParams,
  },
];
