import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  LabelledValue,
  PendingPill,
  Pill,
  Text,
} from '../../components';
import {isTaskOverdue, type Task} from '../../domain/tasks';
import {useEnqueue, useIsPending, useNow, usePersonName} from '../../hooks';
import {setTaskDone} from '../../sync/operations/tasks.operations';
import {spacing} from '../../theme';
import {formatDateTime} from '../../utils/dates';

export function TaskSummary({task}: {task: Task}) {
  const {t} = useTranslation();
  const enqueue = useEnqueue();
  const isPending = useIsPending(task.id);
  const isOverdue = isTaskOverdue(task, useNow());
  const assigneeName = usePersonName(task.assigneeId);
  return (
    <Card>
      <View style={styles.pills}>
        {isOverdue && <Pill tone="danger" label={t('tasks.groups.overdue')} />}
        {!isOverdue && !task.done && (
          <Pill tone="info" label={t('tasks.open')} />
        )}
        {task.completedAt && (
          <Pill
            tone="success"
            label={t('tasks.doneAt', {time: formatDateTime(task.completedAt)})}
          />
        )}
        {isPending && <PendingPill />}
      </View>
      <Text role="heading" variant="headline">
        {task.title}
      </Text>
      {!!task.notes && <Text selectable>{task.notes}</Text>}
      <View style={styles.values}>
        <LabelledValue
          label={t('tasks.fields.dueAt')}
          value={task.dueAt ? formatDateTime(task.dueAt) : t('common.notSet')}
        />
        <LabelledValue
          label={t('tasks.fields.assignee')}
          value={assigneeName ?? t('tasks.unassigned')}
        />
      </View>
      <Button
        isCompact
        variant={task.done ? 'secondary' : 'primary'}
        icon={task.done ? RotateCcw : Check}
        label={t(task.done ? 'tasks.reopen' : 'tasks.complete')}
        onPress={() =>
          enqueue(setTaskDone({taskId: task.id, done: !task.done}))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  values: {flexDirection: 'row', gap: spacing.md},
});
