import {useTranslation} from 'react-i18next';
import {
  Button,
  InlineScanner,
  ItemRow,
  type Scan,
  type ScanFeedback,
  ScanHint,
  ScannedRows,
} from '../../components';
import {expandCases} from '../../domain/kits';
import {useCollection} from '../../hooks';

const RECENT_ITEM_COUNT = 10;

interface KitItemScannerProps {
  itemIds: readonly string[];
  onAdd: (itemId: string) => void;
  onClose: () => void;
}

/** Fills a kit's list by scanning. */
export function KitItemScanner({itemIds, onAdd, onClose}: KitItemScannerProps) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const kitItems = expandCases(items, itemIds);

  const addScannedItem = ({item}: Scan): ScanFeedback | undefined => {
    if (!item) {
      return undefined;
    }
    if (kitItems.some(({id}) => id === item.id)) {
      return {
        tone: 'warning',
        label: t('kits.scan.alreadyInKit', {name: item.name}),
      };
    }
    onAdd(item.id);
    return {tone: 'success', label: t('kits.scan.added', {name: item.name})};
  };

  return (
    <InlineScanner
      title={t('kits.scan.title')}
      onScan={addScannedItem}
      onClose={onClose}
      footer={
        <Button
          label={t('kits.scan.done', {count: kitItems.length})}
          onPress={onClose}
        />
      }>
      {itemIds.length === 0 && (
        <ScanHint title={t('kits.scan.hintTitle')} hint={t('kits.caseHint')} />
      )}
      <ScannedRows>
        {items
          .getMany(itemIds.slice(-RECENT_ITEM_COUNT).reverse())
          .map(item => (
            <ItemRow
              key={item.id}
              item={item}
              onPress={null}
              trailing={item.status === 'available' ? null : undefined}
            />
          ))}
      </ScannedRows>
    </InlineScanner>
  );
}
