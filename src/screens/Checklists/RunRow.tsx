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
      onPress={() => navigation.navigate('ChecklistRun', {runId: run.id})}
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
      <View style={styles.heading}>
        <Text
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'headline' : 'row'}
          numberOfLines={isHeading ? undefined : 2}
          style={styles.name}>
          {run.name}
        </Text>
        {isPending && <PendingPill />}
        {!isPending && isRunComplete(run) && (
          <Pill tone="success" label={t('checklists.complete')} />
        )}
      </View>
      <ProgressBar
        progress={checkedCount / run.steps.length}
        label={progressText}
      />
      <Text variant="caption" isMuted numberOfLines={2}>
        {joinDetails([progressText, targetName])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  progress: {gap: 6},
  heading: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: {flex: 1},
});
