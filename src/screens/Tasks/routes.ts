import type {ScreenDefinition} from '../../navigation/types';
import {TasksScreen} from './TasksScreen';

export type TasksRoutes = {
  Tasks: undefined;
  TaskDetail: {taskId: string};
  TaskEdit:
    {taskId?: string; shootId?: string; operationId?: string} | undefined;
};

export const TASKS_SCREENS: ScreenDefinition[] = [
  {name: 'Tasks', component: TasksScreen, path: 'tasks'},
];
