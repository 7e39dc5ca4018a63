import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ItemRow,
  MissingRecordScreen,
  type Scan,
  type ScanFeedback,
  ScanHint,
  ScannedRows,
  ScanScreen,
} from '../../components';
import {wouldFormCycle} from '../../domain/cases';
import {useCollection, useEnqueue} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {packItems} from '../../sync/operations/itemCommands.operations';
import {UnpackButton} from './UnpackButton';
import {useCaseContents} from './useCaseContents';

const MAX_ROW_COUNT = 20;

interface PackedEntry {
  itemId: string;
  previousCaseName: string | undefined;
}

/** Each scan is saved at once, so leaving the screen loses nothing. */
export function PackCaseScreen({
  navigation,
  route,
}: ScreenProps<RouteName.PackCase>) {
  const {t} = useTranslation();
  const {caseId} = route.params;
  const items = useCollection('items');
  const contents = useCaseContents(caseId);
  const enqueue = useEnqueue();
  const [entries, setEntries] = useState<PackedEntry[]>([]);
  const caseItem = items.get(caseId);
  if (!caseItem?.isCase) {
    return <MissingRecordScreen title={t('inventory.case.contents')} />;
  }

  const packScannedItem = ({item}: Scan): ScanFeedback | undefined => {
    if (!item) {
      return undefined;
    }
    if (wouldFormCycle(items, item.id, caseId)) {
      return {tone: 'danger', label: t('inventory.errors.case_cycle')};
    }
    if (contents.some(({id}) => id === item.id)) {
      return {
        tone: 'warning',
        label: t('inventory.case.alreadyPacked', {name: item.name}),
      };
    }
    enqueue(packItems({caseId, itemIds: [item.id]}));
    const entry = {
      itemId: item.id,
      previousCaseName: items.get(item.parentCaseId)?.name,
    };
    setEntries(previous =>
      [entry, ...previous.filter(({itemId}) => itemId !== item.id)].slice(
        0,
        MAX_ROW_COUNT,
      ),
    );
    return {
      tone: 'success',
      label: t('inventory.case.packed', {name: item.name}),
    };
  };

  const rows = entries.flatMap(({itemId, previousCaseName}) => {
    const item = items.get(itemId);
    return item?.parentCaseId === caseId ? (
      <ItemRow
        key={itemId}
        item={item}
        subtitle={[
          item.assetTag,
          previousCaseName &&
            t('inventory.case.movedFrom', {name: previousCaseName}),
        ]}
        trailing={null}
        action={<UnpackButton item={item} />}
        onPress={null}
      />
    ) : (
      []
    );
  });

  return (
    <ScanScreen
      title={t('inventory.case.packTitle', {name: caseItem.name})}
      onScan={packScannedItem}
      footer={
        <Button
          label={t('inventory.case.finishPacking', {count: contents.length})}
          onPress={navigation.goBack}
        />
      }>
      {rows.length > 0 ? (
        <ScannedRows>{rows}</ScannedRows>
      ) : (
        <ScanHint
          title={t('inventory.case.scanTitle')}
          hint={t('inventory.case.scanHint')}
        />
      )}
    </ScanScreen>
  );
}
