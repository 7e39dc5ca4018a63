import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  IconTile,
  InlineScanner,
  ItemRow,
  ListRow,
  ProgressBar,
  Rows,
  type Scan,
  type ScanFeedback,
  Text,
} from '../../components';
import type {KitAction, KitProgress} from '../../domain/kitProgress';
import type {Item} from '../../domain/records';
import {spacing} from '../../theme';
import type {KitChecklist} from './useKitChecklist';

const MAX_ROW_COUNT = 30;

interface KitChecklistScannerProps {
  action: KitAction;
  progress: KitProgress;
  checklist: KitChecklist;
  footer: ReactNode;
  onClose: () => void;
}

/** Scans against a kit's list, and shows what is still missing from it. */
export function KitChecklistScanner({
  action,
  progress,
  checklist,
  footer,
  onClose,
}: KitChecklistScannerProps) {
  const {t} = useTranslation();
  const {listedItems, checkedItems, uncheckedItems} = checklist;
  const progressLabel = t('kits.scan.progress', {
    checked: checkedItems.length,
    total: listedItems.length,
  });

  const explainSkippedScan = ({id, name, status}: Item): ScanFeedback => {
    const isInList = (items: Item[]) => items.some(item => item.id === id);
    if (isInList(listedItems)) {
      return {tone: 'warning', label: t('kits.scan.alreadyScanned', {name})};
    }
    if (isInList(progress.unavailableItems)) {
      return {
        tone: 'danger',
        label: `${name}: ${t(`common.itemStatus.${status}`)}`,
      };
    }
    return isInList(progress.outItems) || isInList(progress.availableItems)
      ? {tone: 'warning', label: t(`kits.${action}.alreadyDone`, {name})}
      : {tone: 'danger', label: t('kits.scan.notInKit', {name})};
  };

  const checkScannedItem = ({item}: Scan): ScanFeedback | undefined => {
    if (!item) {
      return undefined;
    }
    return checklist.setChecked(item, true) > 0
      ? {tone: 'success', label: item.name}
      : explainSkippedScan(item);
  };

  return (
    <InlineScanner
      title={t(`kits.${action}.named`, {name: progress.kit.name})}
      onScan={checkScannedItem}
      onClose={onClose}
      footer={footer}>
      <View style={styles.progress}>
        <View style={styles.heading}>
          <Text variant="row">{progressLabel}</Text>
          {uncheckedItems.length > 0 && (
            <Text variant="caption" isMuted>
              {t('kits.scan.missing', {count: uncheckedItems.length})}
            </Text>
          )}
        </View>
        <ProgressBar
          progress={checkedItems.length / listedItems.length}
          label={progressLabel}
        />
      </View>
      {uncheckedItems.length === 0 && (
        <ListRow
          title={t('kits.scan.complete')}
          leading={<IconTile icon={CircleCheck} tone="success" />}
        />
      )}
      <Rows>
        {uncheckedItems.slice(0, MAX_ROW_COUNT).map(item => (
          <ItemRow key={item.id} item={item} onPress={null} trailing={null} />
        ))}
      </Rows>
    </InlineScanner>
  );
}

const styles = StyleSheet.create({
  progress: {paddingVertical: spacing.sm, gap: 6},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
