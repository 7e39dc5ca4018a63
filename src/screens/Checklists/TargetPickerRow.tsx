import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Link from 'lucide-react-native/icons/link';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, joinDetails, SelectRow, SelectSheet} from '../../components';
import type {ChecklistTarget} from '../../domain/checklists';
import {sortOldestFirst} from '../../domain/chronology';
import {listUpcomingShoots} from '../../domain/shoots';
import {useData, useDataSelector, useToday} from '../../hooks';
import {sizes} from '../../theme';
import {formatDateRange, formatShortDate} from '../../utils/dates';
import {getTargetName} from './targetName';

interface TargetPickerRowProps {
  target: ChecklistTarget | undefined;
  error?: string | false;
  onChange: (target: ChecklistTarget) => void;
}

/** A SelectRow that offers the current and upcoming shoots, and the open checkouts. */
export function TargetPickerRow({
  target,
  error,
  onChange,
}: TargetPickerRowProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const targetName = useDataSelector(
    data => target && getTargetName(t, data, target),
  );
  return (
    <>
      <SelectRow
        icon={Link}
        label={t('checklists.target')}
        value={targetName}
        placeholder={t('checklists.targetPlaceholder')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TargetSheet
          target={target}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TargetSheet({
  target,
  onChange,
  onClose,
}: TargetPickerRowProps & {onClose: () => void}) {
  const {t} = useTranslation();
  const data = useData();
  const today = useToday();

  const shootOptions = listUpcomingShoots(data.shoots, today).map(
    ({id, name, start, end}) => ({
      value: id,
      label: name,
      description: formatDateRange(start, end),
      leading: <IconTile icon={Clapperboard} size={sizes.smallThumbnail} />,
    }),
  );
  const checkoutOptions = sortOldestFirst(data.checkouts.getAll())
    .reverse()
    .map(({id, itemIds, createdAt}) => ({
      value: id,
      label:
        getTargetName(t, data, {targetType: 'checkout', targetId: id}) ?? '',
      description: joinDetails([
        t('common.itemCount', {count: itemIds.length}),
        formatShortDate(createdAt),
      ]),
      leading: <IconTile icon={ArrowLeftRight} size={sizes.smallThumbnail} />,
    }));

  return (
    <SelectSheet
      title={t('checklists.targetPlaceholder')}
      options={[...shootOptions, ...checkoutOptions]}
      value={target?.targetId}
      emptyText={t('checklists.noTargets')}
      onSelect={targetId =>
        onChange({
          targetId,
          targetType: data.shoots.get(targetId) ? 'shoot' : 'checkout',
        })
      }
      onClose={onClose}
    />
  );
}
