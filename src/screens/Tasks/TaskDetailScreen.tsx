import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {
  HeaderButton,
  MissingRecordScreen,
  RowCard,
  Screen,
  SelectRow,
  SyncPill,
} from '../../components';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {CommentComposer} from '../Comments/CommentComposer';
import {CommentsSection} from '../Comments/CommentsSection';
import {useScrollToEnd} from '../Comments/useScrollToEnd';
import {TaskSummary} from './TaskSummary';

export function TaskDetailScreen({
  navigation,
  route,
}: ScreenProps<RouteName.TaskDetail>) {
  const {t} = useTranslation();
  const {taskId} = route.params;
  const task = useRecord('tasks', taskId);
  const shoot = useRecord('shoots', task?.shootId);
  const {scrollRef, scrollToEnd} = useScrollToEnd();
  if (!task) {
    return <MissingRecordScreen title={t('tasks.task')} />;
  }

  return (
    <Screen
      hasGradient
      title={t('tasks.task')}
      scrollRef={scrollRef}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Pencil}
            label={t('tasks.editTask')}
            onPress={() => navigation.navigate(RouteName.TaskEdit, {taskId})}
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
              navigation.navigate(RouteName.ShootDetail, {shootId: shoot.id})
            }
          />
        </RowCard>
      )}
      <CommentsSection parentType="task" parentId={taskId} />
    </Screen>
  );
}
