import Briefcase from 'lucide-react-native/icons/briefcase';
import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, SelectSheet} from '../../components';
import {expandCases, searchKits} from '../../domain/kits';
import {useCollection} from '../../hooks';
import {sizes} from '../../theme';

interface KitPickerSheetProps {
  kitIds: string[];
  footer: ReactNode;
  onSelect: (kitId: string) => void;
  onClose: () => void;
}

export function KitPickerSheet({kitIds, ...sheetProps}: KitPickerSheetProps) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const kits = useCollection('kits');
  const kitOptions = useMemo(
    () =>
      searchKits(kits).map(kit => ({
        value: kit.id,
        label: kit.name,
        description: t('common.itemCount', {
          count: expandCases(items, kit.itemIds).length,
        }),
        leading: <IconTile icon={Briefcase} size={sizes.smallThumbnail} />,
      })),
    [items, kits, t],
  );
  return (
    <SelectSheet
      {...sheetProps}
      title={t('kits.title')}
      options={kitOptions}
      values={kitIds}
      emptyText={t('kits.empty.title')}
    />
  );
}
