import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  joinDetails,
  PendingPill,
  Pill,
  ProgressBar,
  Text,
  Touchable,
} from '../../components';
import {
  type ChecklistRun,
  countCheckedSteps,
  isRunComplete,
} from '../../domain/checklists';
import {useDataSelector, useIsPending} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {spacing} from '../../theme';
import {getTargetName} from './targetName';

export function RunRow({
  run,
  hasTarget,
}: {
  run: ChecklistRun;
  hasTarget?: boolean;
}) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(RouteName.ChecklistRun, {runId: run.id})
      }
      style={styles.row}>
      <RunProgress run={run} hasTarget={hasTarget} />
    </Touchable>
  );
}

interface RunProgressProps {
  run: ChecklistRun;
  hasTarget?: boolean;
  /** Shows the name in full, as the screen's heading. */
  isHeading?: boolean;
}

export function RunProgress({run, hasTarget, isHeading}: RunProgressProps) {
  const {t} = useTranslation();
  const isPending = useIsPending(run.id);
  const targetName = useDataSelector(data =>
    hasTarget ? getTargetName(t, data, run) : undefined,
  );
  const checkedCount = countCheckedSteps(run);
  const progressText = t('checklists.progress', {
    checkedCount,
    count: run.steps.length,
  });
  return (
    <View style={styles.progress}>
      <Text
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'headline' : 'row'}
        numberOfLines={isHeading ? undefined : 2}>
        {run.name}
      </Text>
      <ProgressBar
        progress={checkedCount / run.steps.length}
        label={progressText}
      />
      <View style={styles.status}>
        <Text
          variant="caption"
          isMuted
          numberOfLines={2}
          style={styles.details}>
          {joinDetails([progressText, targetName])}
        </Text>
        {isPending && <PendingPill />}
        {!isPending && isRunComplete(run) && (
          <Pill tone="success" label={t('checklists.complete')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  progress: {gap: 6},
  // As tall as a pill, so that a tick does not move the steps below.
  status: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  details: {flex: 1},
});
