import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import type {Task} from '../../domain/tasks';
import {useCurrentMember, usePendingOp, useRecordForm} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {
  createTask,
  deleteTask,
  updateTask,
} from '../../sync/operations/tasks.operations';
import {trimToNull} from '../../utils/forms';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import {
  buildOptionalText,
  buildRequiredText,
  MAX_TEXT_LENGTH,
} from '../../utils/validation';
import {closeRecordScreens} from '../Inventory/closeRecordScreens';

type TaskFields = Pick<
  Task,
  'title' | 'notes' | 'dueAt' | 'assigneeId' | 'shootId'
>;
type TaskValues = Omit<TaskFields, 'notes'> & {notes: string};

export interface TaskFormOptions {
  task: Task | undefined;
  shootId?: string;
  operationId?: string;
}

function toTaskValues(task: Partial<Task>): TaskValues {
  return {
    title: task.title ?? '',
    notes: task.notes ?? '',
    dueAt: task.dueAt ?? null,
    assigneeId: task.assigneeId ?? null,
    shootId: task.shootId ?? null,
  };
}

function toTaskFields(values: TaskValues): TaskFields {
  return {
    ...values,
    title: values.title.trim(),
    notes: trimToNull(values.notes),
  };
}

export function useTaskForm({task, shootId, operationId}: TaskFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const memberId = useCurrentMember().id;
  const input = {
    assigneeId: memberId,
    shootId,
    ...task,
    ...getRejectedInput(usePendingOp(operationId), createTask, updateTask),
  };
  const [taskId] = useState(() => input.id ?? generateId());

  const recordForm = useRecordForm({
    storedValues: task && toTaskValues(task),
    initialValues: toTaskValues(input),
    validationSchema: object({
      title: buildRequiredText(t),
      notes: buildOptionalText(t, MAX_TEXT_LENGTH),
    }),
    operationId,
    toFields: toTaskFields,
    buildCreation: fields => createTask({id: taskId, ...fields}),
    buildUpdate: changes => updateTask({taskId, changes}),
  });

  const confirmDeletion = () =>
    recordForm.deleteAndLeave(
      deleteTask({taskId}),
      {
        title: t('tasks.delete.title'),
        message: t('tasks.delete.message', {title: task?.title}),
      },
      () => closeRecordScreens(navigation, RouteName.TaskDetail),
    );

  return {...recordForm, confirmDeletion};
}
