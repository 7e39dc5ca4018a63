import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {sortTasks, type Task} from '../../domain/tasks';

interface TaskList {
  /** Sorted. A toggled task has the state that it had before, so that its row does not move. */
  tasks: Task[];
  pinTask: (task: Task) => void;
  unpinTasks: () => void;
}

/**
 * Filters and sorts `allTasks`. A task that the user completes or reopens stays where it is, so
 * that a second tap undoes it, until they leave the screen or `unpinTasks` is called.
 */
export function useTaskList(
  allTasks: readonly Task[],
  isIncluded: (task: Task) => boolean,
): TaskList {
  const [toggledTasks, setToggledTasks] = useState<Record<string, Task>>({});
  const unpinTasks = useCallback(() => setToggledTasks({}), []);
  useFocusEffect(useCallback(() => unpinTasks, [unpinTasks]));

  const tasks = useMemo(
    () =>
      sortTasks(
        allTasks.map(task => toggledTasks[task.id] ?? task).filter(isIncluded),
      ),
    [allTasks, isIncluded, toggledTasks],
  );
  const pinTask = useCallback(
    (task: Task) => setToggledTasks(current => ({[task.id]: task, ...current})),
    [],
  );
  return {tasks, pinTask, unpinTasks};
}
