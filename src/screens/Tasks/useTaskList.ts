import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {sortTasks, type Task} from '../../domain/tasks';

interface TaskList {
  /** Sorted. A toggled task has the state that it had before, so that its row does not move. */
  tasks: Task[];
  keepInPlace: (task: Task) => void;
  releaseTasks: () => void;
}

/**
 * Filters and sorts `allTasks`. A task that the user completes or reopens stays where it is, so
 * that a second tap undoes it, until they leave the screen or `releaseTasks` is called.
 */
export function useTaskList(
  allTasks: readonly Task[],
  isIncluded: (task: Task) => boolean,
): TaskList {
  const [toggledTasks, setToggledTasks] = useState<Record<string, Task>>({});
  const releaseTasks = useCallback(() => setToggledTasks({}), []);
  useFocusEffect(useCallback(() => releaseTasks, [releaseTasks]));

  const tasks = useMemo(
    () =>
      sortTasks(
        allTasks.map(task => toggledTasks[task.id] ?? task).filter(isIncluded),
      ),
    [allTasks, isIncluded, toggledTasks],
  );
  const keepInPlace = useCallback(
    (task: Task) => setToggledTasks(current => ({[task.id]: task, ...current})),
    [],
  );
  return {tasks, keepInPlace, releaseTasks};
}
