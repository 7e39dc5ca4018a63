import {type FormikProps, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import type {Task} from '../../domain/tasks';
import {
  useCurrentMember,
  useDiscardGuard,
  useEnqueue,
  usePendingOp,
} from '../../hooks';
import {isOperationOf} from '../../sync/operations/defineOperation';
import {createTask, updateTask} from '../../sync/operations/tasks.operations';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {hasChanges, pickChanges, trimToNull} from '../../utils/forms';
import {generateId} from '../../utils/ids';
import {
  buildOptionalText,
  buildRequiredText,
  MAX_TEXT_LENGTH,
} from '../../utils/validation';

type TaskFields = Pick<
  Task,
  'title' | 'notes' | 'dueAt' | 'assigneeId' | 'shootId'
>;
type TaskFormValues = Omit<TaskFields, 'notes'> & {notes: string};

export interface TaskFormOptions {
  task: Task | undefined;
  shootId?: string;
  operationId?: string;
}

function toFormValues(task: Partial<Task>): TaskFormValues {
  return {
    title: task.title ?? '',
    notes: task.notes ?? '',
    dueAt: task.dueAt ?? null,
    assigneeId: task.assigneeId ?? null,
    shootId: task.shootId ?? null,
  };
}

function toTaskFields(values: TaskFormValues): TaskFields {
  return {
    ...values,
    title: values.title.trim(),
    notes: trimToNull(values.notes),
  };
}

function getRejectedInput(operation: PendingOp | undefined): Partial<Task> {
  if (isOperationOf(operation, createTask)) {
    return operation.payload;
  }
  return isOperationOf(operation, updateTask) ? operation.payload.changes : {};
}

export function getTaskEditParams(
  operation: PendingOp,
): {taskId?: string; operationId: string} | undefined {
  if (isOperationOf(operation, updateTask)) {
    return {taskId: operation.payload.taskId, operationId: operation.id};
  }
  return isOperationOf(operation, createTask)
    ? {operationId: operation.id}
    : undefined;
}

export function useTaskForm({
  task,
  shootId,
  operationId,
}: TaskFormOptions): FormikProps<TaskFormValues> {
  const {t} = useTranslation();
  const memberId = useCurrentMember().id;
  const enqueue = useEnqueue(operationId);
  const rejectedInput = getRejectedInput(usePendingOp(operationId));
  // Changes are measured against the task as the user saw it, so a teammate's edit survives.
  const [original] = useState(task);
  const [taskId] = useState(() => task?.id ?? rejectedInput.id ?? generateId());

  const buildRequests = (values: TaskFormValues) => {
    const fields = toTaskFields(values);
    if (!original) {
      return [createTask({id: taskId, ...fields})];
    }
    const changes = pickChanges(toTaskFields(toFormValues(original)), fields);
    return hasChanges(changes) ? [updateTask({taskId, changes})] : [];
  };

  const form = useFormik({
    initialValues: toFormValues({
      assigneeId: memberId,
      shootId,
      ...original,
      ...rejectedInput,
    }),
    validationSchema: object({
      title: buildRequiredText(t),
      notes: buildOptionalText(t, MAX_TEXT_LENGTH),
    }),
    async onSubmit(values) {
      if (await enqueue(...buildRequests(values))) {
        leave();
      }
    },
  });
  const leave = useDiscardGuard(form.dirty);
  return form;
}
