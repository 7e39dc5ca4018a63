import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {
  HeaderButton,
  MissingRecordScreen,
  RowCard,
  Screen,
  SectionHeader,
  SyncPill,
} from '../../components';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {ItemBookingsSection} from '../Bookings/ItemBookingsSection';
import {CaseContents} from '../Inventory/CaseContents';
import {ItemCodesSection} from './ItemCodesSection';
import {ItemDetailsSection} from './ItemDetailsSection';
import {ItemHistorySection} from './ItemHistorySection';
import {ItemNotesSection} from './ItemNotesSection';
import {ItemPrimaryAction} from './ItemPrimaryAction';
import {ItemStatusCard} from './ItemStatusCard';
import {ItemSummaryCard} from './ItemSummaryCard';

const MAX_CONTENT_ROW_COUNT = 12;

export function ItemDetailScreen({
  navigation,
  route,
}: ScreenProps<RouteName.ItemDetail>) {
  const {t} = useTranslation();
  const {itemId} = route.params;
  const item = useRecord('items', itemId);
  if (!item) {
    return <MissingRecordScreen title={t('inventory.detail.title')} />;
  }

  return (
    <Screen
      hasGradient
      title={t(
        item.isCase ? 'inventory.detail.caseTitle' : 'inventory.detail.title',
      )}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Pencil}
            label={t('inventory.editItem')}
            onPress={() => navigation.navigate(RouteName.ItemEdit, {itemId})}
          />
        </>
      }
      footer={<ItemPrimaryAction item={item} />}>
      <ItemSummaryCard item={item} />
      <ItemStatusCard item={item} />
      {item.isCase && (
        <>
          <SectionHeader
            title={t('inventory.case.contents')}
            action={{
              label: t('inventory.case.pack'),
              onPress: () =>
                navigation.navigate(RouteName.CaseContents, {caseId: itemId}),
            }}
          />
          <RowCard>
            <CaseContents caseId={itemId} maxRowCount={MAX_CONTENT_ROW_COUNT} />
          </RowCard>
        </>
      )}
      <ItemBookingsSection itemId={itemId} />
      <ItemNotesSection itemId={itemId} />
      <ItemHistorySection itemId={itemId} />
      <ItemDetailsSection item={item} />
      <ItemCodesSection item={item} />
    </Screen>
  );
}
