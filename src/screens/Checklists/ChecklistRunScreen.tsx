import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  CheckMark,
  HeaderButton,
  MissingRecordScreen,
  RowCard,
  Screen,
  SelectRow,
  SyncPill,
  Text,
  Touchable,
} from '../../components';
import {
  useDataSelector,
  useDeleteRecord,
  useEnqueue,
  usePersonName,
  useRecord,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {
  deleteChecklistRun,
  setChecklistStep,
} from '../../sync/operations/checklists.operations';
import {spacing} from '../../theme';
import {RunProgress} from './RunRow';
import {getTargetName} from './targetName';

export function ChecklistRunScreen({
  navigation,
  route,
}: ScreenProps<RouteName.ChecklistRun>) {
  const {t} = useTranslation();
  const {runId} = route.params;
  const run = useRecord('checklistRuns', runId);
  const targetName = useDataSelector(
    data => run && getTargetName(t, data, run),
  );
  const deleteRecord = useDeleteRecord();
  const enqueue = useEnqueue();
  if (!run) {
    return <MissingRecordScreen title={t('checklists.checklist')} />;
  }

  const isForShoot = run.targetType === 'shoot';
  const openTarget = () =>
    isForShoot
      ? navigation.navigate(RouteName.ShootDetail, {shootId: run.targetId})
      : navigation.navigate(RouteName.CheckoutDetail, {
          checkoutId: run.targetId,
        });

  const confirmDeletion = async () => {
    const isDeleted = await deleteRecord(deleteChecklistRun({runId}), {
      title: t('checklists.deleteRun.title'),
      message: t('checklists.deleteRun.message'),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      hasGradient
      title={t('checklists.checklist')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Trash}
            label={t('checklists.deleteRun.action')}
            onPress={confirmDeletion}
          />
        </>
      }>
      <Card>
        <RunProgress isHeading run={run} />
      </Card>
      <RowCard>
        {run.steps.map((step, stepIndex) => (
          <StepRow
            key={stepIndex}
            step={step}
            isChecked={!!run.checked[stepIndex]}
            memberId={run.checkedBy[stepIndex]}
            onChange={checked =>
              enqueue(setChecklistStep({runId, stepIndex, checked}))
            }
          />
        ))}
      </RowCard>
      <RowCard>
        <SelectRow
          icon={isForShoot ? Clapperboard : ArrowLeftRight}
          label={t('checklists.target')}
          value={targetName}
          onPress={openTarget}
        />
      </RowCard>
    </Screen>
  );
}

interface StepRowProps {
  step: string;
  isChecked: boolean;
  /** The member who checked the step. */
  memberId: string | null | undefined;
  onChange: (isChecked: boolean) => void;
}

function StepRow({step, isChecked, memberId, onChange}: StepRowProps) {
  const memberName = usePersonName(memberId);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.step}>
      <CheckMark isChecked={isChecked} />
      <View style={styles.text}>
        <Text variant="label" isMuted={isChecked} style={styles.title}>
          {step}
        </Text>
        {!!memberName && (
          <Text variant="caption" isMuted numberOfLines={1}>
            {memberName}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the member's name, so that a tick moves no other row.
  step: {
    minHeight: 60,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  title: {fontSize: 15, lineHeight: 21},
});
