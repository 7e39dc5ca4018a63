import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  HeaderButton,
  ItemPickerSheet,
  ListScreen,
  MissingRecordScreen,
} from '../../components';
import {wouldFormCycle} from '../../domain/cases';
import type {Item} from '../../domain/records';
import {useCollection, useEnqueue} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {
  packItems,
  unpackItems,
} from '../../sync/operations/itemCommands.operations';
import {CaseContentRow} from './CaseContentRow';
import {UnpackButton} from './UnpackButton';
import {useCaseContents} from './useCaseContents';

export function CaseContentsScreen({
  navigation,
  route,
}: ScreenProps<RouteName.CaseContents>) {
  const {t} = useTranslation();
  const {caseId} = route.params;
  const items = useCollection('items');
  const contents = useCaseContents(caseId);
  const enqueue = useEnqueue();
  const [isChoosingItems, setIsChoosingItems] = useState(false);
  const contentIds = useMemo(() => contents.map(({id}) => id), [contents]);
  const caseItem = items.get(caseId);
  if (!caseItem?.isCase) {
    return <MissingRecordScreen title={t('inventory.case.contents')} />;
  }

  const canPack = (item: Item) =>
    !item.isCase || !wouldFormCycle(items, item.id, caseId);
  const toggleItem = ({id, parentCaseId}: Item) =>
    enqueue(
      parentCaseId && contentIds.includes(id)
        ? unpackItems({caseId: parentCaseId, itemIds: [id]})
        : packItems({caseId, itemIds: [id]}),
    );

  return (
    <>
      <ListScreen
        title={caseItem.name}
        actions={
          <HeaderButton
            icon={Plus}
            label={t('inventory.case.chooseItems')}
            onPress={() => setIsChoosingItems(true)}
          />
        }
        rows={contents}
        renderRow={item => (
          <CaseContentRow
            caseId={caseId}
            item={item}
            action={<UnpackButton item={item} />}
          />
        )}
        emptyState={
          <EmptyState
            icon={Briefcase}
            title={t('inventory.case.empty.title')}
            hint={t('inventory.case.empty.hint')}
            action={{
              label: t('inventory.case.chooseItems'),
              variant: 'secondary',
              onPress: () => setIsChoosingItems(true),
            }}
          />
        }
        footer={
          <Button
            icon={ScanLine}
            label={t('inventory.case.packByScanning')}
            onPress={() => navigation.navigate(RouteName.PackCase, {caseId})}
          />
        }
      />
      {isChoosingItems && (
        <ItemPickerSheet
          title={t('inventory.case.chooseItems')}
          selectedIds={contentIds}
          isIncluded={canPack}
          onSelect={toggleItem}
          onClose={() => setIsChoosingItems(false)}
        />
      )}
    </>
  );
}
