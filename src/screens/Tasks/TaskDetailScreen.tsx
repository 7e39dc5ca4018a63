import Check from 'lucide-react-native/icons/check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  HeaderButton,
  LabelledValue,
  MissingRecordScreen,
  PendingPill,
  Pill,
  RowCard,
  Screen,
  SelectRow,
  Text,
  useConfirm,
} from '../../components';
import {isTaskOverdue, type Task} from '../../domain/tasks';
import {
  useEnqueue,
  useIsPending,
  useNow,
  usePersonName,
  useRecord,
} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {deleteTask, setTaskDone} from '../../sync/operations/tasks.operations';
import {spacing} from '../../theme';
import {formatDateTime} from '../../utils/dates';
import {CommentComposer} from '../Comments/CommentComposer';
import {CommentsSection} from '../Comments/CommentsSection';
import {useScrollToEnd} from '../Comments/useScrollToEnd';

export function TaskDetailScreen({
  navigation,
  route,
}: ScreenProps<'TaskDetail'>) {
  const {t} = useTranslation();
  const {taskId} = route.params;
  const task = useRecord('tasks', taskId);
  const shoot = useRecord('shoots', task?.shootId);
  const confirm = useConfirm();
  const enqueue = useEnqueue();
  const {scrollRef, scrollToEnd} = useScrollToEnd();
  if (!task) {
    return <MissingRecordScreen title={t('tasks.task')} />;
  }

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: t('tasks.delete.title'),
      message: t('tasks.delete.message', {title: task.title}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await enqueue(deleteTask({taskId})))) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      hasGradient
      title={t('tasks.task')}
      scrollRef={scrollRef}
      actions={
        <>
          <HeaderButton
            icon={Trash}
            label={t('tasks.delete.action')}
            onPress={confirmDeletion}
          />
          <HeaderButton
            icon={Pencil}
            label={t('tasks.editTask')}
            onPress={() => navigation.navigate('TaskEdit', {taskId})}
          />
        </>
      }
      footer={
        <CommentComposer
          key={taskId}
          parentType="task"
          parentId={taskId}
          onSent={scrollToEnd}
        />
      }>
      <TaskSummary task={task} />
      {shoot && (
        <RowCard>
          <SelectRow
            icon={Clapperboard}
            label={t('common.shoot')}
            value={shoot.name}
            onPress={() =>
              navigation.navigate('ShootDetail', {shootId: shoot.id})
            }
          />
        </RowCard>
      )}
      <CommentsSection parentType="task" parentId={taskId} />
    </Screen>
  );
}

function TaskSummary({task}: {task: Task}) {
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
