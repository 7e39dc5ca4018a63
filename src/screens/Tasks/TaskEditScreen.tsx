import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  DateRow,
  FormField,
  MissingRecordScreen,
  OutdatedNotice,
  PersonPickerSheet,
  RowCard,
  Screen,
  SelectRow,
  ShootPickerRow,
} from '../../components';
import {usePersonName, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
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
  const {form, isOutdated, reloadForm, saveAndLeave} = useTaskForm(props);
  return (
    <Screen
      title={t(props.task ? 'tasks.editTask' : 'tasks.newTask')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={form.isSubmitting}
          onPress={saveAndLeave}
        />
      }>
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
    </Screen>
  );
}

interface AssigneeRowProps {
  assigneeId: string | null;
  onChange: (assigneeId: string | null) => void;
}

function AssigneeRow({assigneeId, onChange}: AssigneeRowProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectRow
        icon={User}
        label={t('tasks.fields.assignee')}
        value={usePersonName(assigneeId)}
        placeholder={t('tasks.unassigned')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonPickerSheet
          title={t('tasks.fields.assignee')}
          personType="member"
          value={assigneeId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          footer={
            assigneeId && (
              <Button
                variant="secondary"
                label={t('tasks.unassign')}
                onPress={() => {
                  setIsOpen(false);
                  onChange(null);
                }}
              />
            )
          }
        />
      )}
    </>
  );
}
