import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, RowCard, SectionHeader, Text} from '../../components';
import {matchesTaskFilter, type Task, tasksByShoot} from '../../domain/tasks';
import {useCurrentMember, useDataSelector} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {openScreen} from '../../navigation/tabs';
import {TaskRow} from './TaskRow';
import {useTaskList} from './useTaskList';

const PREVIEW_COUNT = 4;
const PAGE_SIZE = 20;

/** The tasks of the shoot `shootId`, or without it the member's open tasks. */
export function TasksSection({shootId}: {shootId?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const memberId = useCurrentMember().id;
  const [shownCount, setShownCount] = useState(PREVIEW_COUNT);
  const allTasks = useDataSelector(data =>
    shootId ? tasksByShoot.find(data.tasks, shootId) : data.tasks.getAll(),
  );
  const isIncluded = useCallback(
    (task: Task) => !!shootId || matchesTaskFilter(task, 'mine', memberId),
    [memberId, shootId],
  );
  const {tasks, pinTask} = useTaskList(allTasks, isIncluded);
  const addTask = () => navigation.navigate(RouteName.TaskEdit, {shootId});

  return (
    <>
      <SectionHeader
        title={t(shootId ? 'navigation.sections.Tasks' : 'tasks.openTasks')}
        action={
          shootId
            ? {label: t('common.add'), onPress: addTask}
            : {
                label: t('common.seeAll'),
                onPress: () => openScreen(navigation, RouteName.Tasks),
              }
        }
      />
      {tasks.length === 0 ? (
        <Card>
          <Text isMuted>
            {t(shootId ? 'tasks.empty.shoot' : 'tasks.empty.mine.hint')}
          </Text>
          {!shootId && (
            <Button
              isCompact
              variant="secondary"
              icon={Plus}
              label={t('tasks.newTask')}
              onPress={addTask}
            />
          )}
        </Card>
      ) : (
        <RowCard>
          {tasks.slice(0, shownCount).map(({id}) => (
            <TaskRow
              key={id}
              taskId={id}
              hasAssignee={!!shootId}
              onToggle={pinTask}
            />
          ))}
          {!!shootId && tasks.length > shownCount && (
            <Button
              isCompact
              variant="plain"
              label={t('tasks.showMore', {count: tasks.length - shownCount})}
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </RowCard>
      )}
    </>
  );
}
