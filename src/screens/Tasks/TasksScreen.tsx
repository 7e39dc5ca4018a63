import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import moment from 'moment';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  HeaderButton,
  ListScreen,
  SegmentedControl,
  SyncPill,
} from '../../components';
import {
  DUE_GROUPS,
  getDueGroup,
  matchesTaskFilter,
  type Task,
  TASK_FILTERS,
  type TaskFilter,
} from '../../domain/tasks';
import {useCollection, useCurrentMember, useNow} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {groupBy} from '../../utils/groupBy';
import {flattenSections} from '../../utils/listSections';
import {TaskRow} from './TaskRow';
import {useTaskList} from './useTaskList';

export function TasksScreen({navigation}: ScreenProps<RouteName.Tasks>) {
  const {t} = useTranslation();
  const now = useNow();
  const memberId = useCurrentMember().id;
  const [filter, setFilter] = useState<TaskFilter>('mine');
  const {tasks, pinTask, unpinTasks} = useTaskList(
    useCollection('tasks').getAll(),
    useCallback(
      (task: Task) => matchesTaskFilter(task, filter, memberId),
      [filter, memberId],
    ),
  );

  const rows = useMemo(() => {
    if (filter === 'done') {
      return tasks;
    }
    const endOfToday = moment(now).endOf('day').valueOf();
    const groups = groupBy(tasks, task =>
      getDueGroup(task.dueAt, now, endOfToday),
    );
    return flattenSections(
      DUE_GROUPS.map(group => ({
        title: t(`tasks.groups.${group}`),
        rows: groups.get(group) ?? [],
      })),
    );
  }, [filter, now, t, tasks]);

  const addTask = () => navigation.navigate(RouteName.TaskEdit);

  return (
    <ListScreen
      title={t('navigation.sections.Tasks')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Plus}
            label={t('tasks.newTask')}
            onPress={addTask}
          />
        </>
      }
      accessory={
        <SegmentedControl
          isOnDark
          options={TASK_FILTERS.map(value => ({
            value,
            label: t(`tasks.filters.${value}`),
          }))}
          value={filter}
          onChange={value => {
            unpinTasks();
            setFilter(value);
          }}
        />
      }
      rows={rows}
      renderRow={({id}) => (
        <TaskRow
          taskId={id}
          hasShoot
          isInDueGroup={filter !== 'done'}
          hasAssignee={filter !== 'mine'}
          onToggle={pinTask}
        />
      )}
      emptyState={
        <EmptyState
          icon={SquareCheck}
          title={t(`tasks.empty.${filter}.title`)}
          hint={t(`tasks.empty.${filter}.hint`)}
          action={{label: t('tasks.newTask'), onPress: addTask}}
        />
      }
    />
  );
}
