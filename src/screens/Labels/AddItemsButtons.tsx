import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  EmptyState,
  ItemPickerSheet,
  SelectSheet,
} from '../../components';
import {countItemsByLocation, searchItems} from '../../domain/inventory';
import {getExpectedItems} from '../../domain/stocktakes';
import {useCollection} from '../../hooks';

interface AddItemsButtonsProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** The two ways to add items. While none is selected, they are the screen's empty state. */
export function AddItemsButtons({selectedIds, onChange}: AddItemsButtonsProps) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const [sheet, setSheet] = useState<'items' | 'locations'>();
  const closeSheet = () => setSheet(undefined);

  const toggleItem = (id: string) =>
    onChange(
      selectedIds.includes(id)
        ? selectedIds.filter(other => other !== id)
        : [...selectedIds, id],
    );

  const addLocation = (name: string) => {
    const locatedItems = new Set(getExpectedItems(items, {name, caseId: null}));
    const sortedIds = searchItems(items, '', item =>
      locatedItems.has(item),
    ).map(({id}) => id);
    onChange([...new Set([...selectedIds, ...sortedIds])]);
  };

  const itemsAction = {
    icon: Plus,
    label: t('labels.addItems'),
    onPress: () => setSheet('items'),
  };
  const locationAction = {
    icon: MapPin,
    label: t('labels.addLocation'),
    onPress: () => setSheet('locations'),
  };

  return (
    <>
      {selectedIds.length === 0 ? (
        <EmptyState
          icon={QrCode}
          title={t('labels.empty.title')}
          hint={t('labels.empty.hint')}
          action={itemsAction}
          secondaryAction={locationAction}
        />
      ) : (
        <ButtonRow>
          <Button isCompact variant="secondary" {...itemsAction} />
          <Button isCompact variant="secondary" {...locationAction} />
        </ButtonRow>
      )}
      {sheet === 'items' && (
        <ItemPickerSheet
          title={t('labels.chooseItems')}
          selectedIds={selectedIds}
          onSelect={item => toggleItem(item.id)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'locations' && (
        <SelectSheet
          title={t('labels.chooseLocation')}
          options={[...countItemsByLocation(items).keys()]
            .filter(Boolean)
            .sort((first, second) => first.localeCompare(second))
            .map(name => ({value: name, label: name}))}
          emptyText={t('labels.noLocations')}
          onSelect={addLocation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
