import {Screen, Skeleton, SyncPill} from '../../components';
import {useIsReplicaComplete, useWorkspace} from '../../hooks';
import {TasksSection} from '../Tasks/TasksSection';
import {GearSummary} from './GearSummary';
import {HeldItemsSection} from './HeldItemsSection';
import {TodaySection} from './TodaySection';

export function HomeScreen() {
  const workspace = useWorkspace();
  const isReplicaComplete = useIsReplicaComplete();
  return (
    <Screen hasGradient title={workspace.name} actions={<SyncPill />}>
      {isReplicaComplete ? (
        <>
          <GearSummary />
          <TodaySection />
          <HeldItemsSection />
          <TasksSection />
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
