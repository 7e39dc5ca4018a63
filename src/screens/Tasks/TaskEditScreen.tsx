import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  DateRow,
  FormField,
  MissingRecordScreen,
  OutdatedNotice,
  RowCard,
  SaveFooter,
  Screen,
  ShootPickerRow,
} from '../../components';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {AssigneeRow} from './AssigneeRow';
import {type TaskFormOptions, useTaskForm} from './useTaskForm';

export function TaskEditScreen({route}: ScreenProps<RouteName.TaskEdit>) {
  const {t} = useTranslation();
  const {taskId, ...options} = route.params ?? {};
  const task = useRecord('tasks', taskId);
  if (taskId && !task) {
    return <MissingRecordScreen title={t('tasks.editTask')} />;
  }
  return <TaskEditor key={taskId} task={task} {...options} />;
}

function TaskEditor(props: TaskFormOptions) {
  const {t} = useTranslation();
  const {form, isOutdated, reloadForm, saveAndLeave, confirmDeletion} =
    useTaskForm(props);
  return (
    <Screen
      title={t(props.task ? 'tasks.editTask' : 'tasks.newTask')}
      footer={<SaveFooter form={form} onSave={saveAndLeave} />}>
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
      <Card>
        <FormField
          form={form}
          name="title"
          label={t('tasks.fields.title')}
          placeholder={t('tasks.titlePlaceholder')}
          autoFocus={!props.task}
          returnKeyType="done"
        />
        <FormField
          form={form}
          name="notes"
          label={t('tasks.fields.notes')}
          placeholder={t('tasks.notesPlaceholder')}
          multiline
        />
      </Card>
      <RowCard>
        <DateRow
          mode="datetime"
          label={t('tasks.fields.dueAt')}
          value={form.values.dueAt}
          onChange={dueAt => form.setFieldValue('dueAt', dueAt)}
          onClear={() => form.setFieldValue('dueAt', null)}
        />
        <AssigneeRow
          assigneeId={form.values.assigneeId}
          onChange={assigneeId => form.setFieldValue('assigneeId', assigneeId)}
        />
        <ShootPickerRow
          shootId={form.values.shootId}
          onChange={shootId => form.setFieldValue('shootId', shootId)}
        />
      </RowCard>
      {props.task && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('tasks.delete.action')}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
