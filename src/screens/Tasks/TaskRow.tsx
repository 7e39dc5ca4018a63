import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Checkbox,
  joinDetails,
  PendingPill,
  Pill,
  Text,
  Touchable,
} from '../../components';
import {isTaskOverdue, type Task} from '../../domain/tasks';
import {
  useEnqueue,
  useIsPending,
  useNow,
  usePersonName,
  useRecord,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {setTaskDone} from '../../sync/operations/tasks.operations';
import {spacing} from '../../theme';
import {
  formatRelativeDate,
  formatTime,
  toCalendarDate,
} from '../../utils/dates';

// Below this width, the due date moves under the text.
const MIN_TEXT_WIDTH = 120;

interface TaskRowProps {
  taskId: string;
  hasAssignee?: boolean;
  hasShoot?: boolean;
  /** The row is under a title such as Overdue or Today, which it does not repeat. */
  isInDueGroup?: boolean;
  /** Called with the task as it is before it is completed or reopened. */
  onToggle: (task: Task) => void;
}

export const TaskRow = memo(function TaskRowContent({
  taskId,
  hasAssignee,
  hasShoot,
  isInDueGroup,
  onToggle,
}: TaskRowProps) {
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const enqueue = useEnqueue();
  const task = useRecord('tasks', taskId);
  const shoot = useRecord('shoots', task?.shootId);
  const assigneeName = usePersonName(task?.assigneeId);
  if (!task) {
    return null;
  }

  const details = joinDetails([
    hasAssignee && assigneeName,
    hasShoot && shoot?.name,
  ]);
  return (
    <View style={styles.row}>
      <Checkbox
        isChecked={task.done}
        label={task.title}
        onChange={done => {
          onToggle(task);
          enqueue(setTaskDone({taskId, done}));
        }}
      />
      <Touchable
        onPress={() => navigation.navigate(RouteName.TaskDetail, {taskId})}
        style={styles.content}>
        <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <Text
            variant="label"
            isMuted={task.done}
            numberOfLines={3}
            style={[styles.title, task.done && styles.doneTitle]}>
            {task.title}
          </Text>
          {!!details && (
            <Text variant="caption" isMuted numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
        <TaskStatus task={task} isInDueGroup={isInDueGroup} />
      </Touchable>
    </View>
  );
});

function TaskStatus({
  task,
  isInDueGroup,
}: {
  task: Task;
  isInDueGroup?: boolean;
}) {
  const {t} = useTranslation();
  const now = useNow();
  const isPending = useIsPending(task.id);
  const date = task.done ? task.completedAt : task.dueAt;
  if (isPending) {
    return <PendingPill />;
  }
  if (!date) {
    return null;
  }

  const isToday = toCalendarDate(date) === toCalendarDate(now);
  const dateText =
    isInDueGroup && isToday ? formatTime(date) : formatRelativeDate(date);
  return isTaskOverdue(task, now) ? (
    <Pill
      tone="danger"
      label={isInDueGroup ? dateText : t('tasks.groups.overdue')}
    />
  ) : (
    <Text variant="caption" isMuted maxFontSizeMultiplier={1.4}>
      {dateText}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  content: {
    flex: 1,
    minHeight: 50,
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: {flexGrow: 1, flexShrink: 1},
  title: {fontSize: 15, lineHeight: 21},
  doneTitle: {textDecorationLine: 'line-through'},
});
