import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {createTask, updateTask} from '../../sync/operations/tasks.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {TaskDetailScreen} from './TaskDetailScreen';
import {TaskEditScreen} from './TaskEditScreen';
import {TasksScreen} from './TasksScreen';

export type TasksRoutes = {
  [RouteName.Tasks]: undefined;
  [RouteName.TaskDetail]: {taskId: string};
  [RouteName.TaskEdit]:
    {taskId?: string; shootId?: string; operationId?: string} | undefined;
};

export const TASKS_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Tasks, component: TasksScreen, path: 'tasks'},
  {
    name: RouteName.TaskDetail,
    component: TaskDetailScreen,
    path: 'tasks/:taskId',
  },
  {
    name: RouteName.TaskEdit,
    component: TaskEditScreen,
    path: 'edit-task/:taskId?',
    getParamsToReopen: createReopenParamsGetter(
      createTask,
      updateTask,
      'taskId',
    ),
  },
];
