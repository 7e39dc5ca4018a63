import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {Schemas} from '../../services/types';
import {sizes, useColors} from '../../theme';
import {formatMoney} from '../../utils/numbers';
import {formatKilograms} from './ManifestTotals';

interface ManifestLineRowProps {
  line: Schemas['ManifestLine'];
  currency: string;
}

/** A line that lacks a value opens its item's editor. Any other opens the item. */
export function ManifestLineRow({line, currency}: ManifestLineRowProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const item = useRecord('items', line.itemIds[0]);
  const {description, pieceCount, serial, weightGrams, value, missingFields} =
    line;
  const title = pieceCount > 1 ? `${pieceCount} × ${description}` : description;

  if (missingFields.length > 0) {
    const fields = missingFields
      .map(field => t(`manifests.fields.${field}`))
      .join(', ');
    return (
      <ListRow
        title={title}
        subtitle={[line.assetTags[0], t('manifests.missing', {fields})]}
        trailing={
          item && <ChevronRight color={colors.mutedText} size={sizes.icon} />
        }
        onPress={
          item &&
          (() => navigation.navigate(RouteName.ItemEdit, {itemId: item.id}))
        }
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={[serial, formatKilograms(weightGrams ?? 0), line.originCountry]}
      trailing={
        <Text variant="strong">{formatMoney(value ?? '0', currency)}</Text>
      }
      onPress={
        item &&
        (() => navigation.navigate(RouteName.ItemDetail, {itemId: item.id}))
      }
    />
  );
}
