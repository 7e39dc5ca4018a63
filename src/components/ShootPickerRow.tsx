import Clapperboard from 'lucide-react-native/icons/clapperboard';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCollection} from '../hooks/useData';
import {useToday} from '../hooks/useNow';
import {formatDateRange} from '../utils/dates';
import {joinDetails} from './ListRow';
import {SelectRow} from './SelectRow';
import {SelectSheet} from './SelectSheet';

interface ShootPickerRowProps {
  shootId: string | null;
  onChange: (shootId: string | null) => void;
}

/** A SelectRow for an optional shoot, which offers the current and upcoming ones. */
export function ShootPickerRow({shootId, onChange}: ShootPickerRowProps) {
  const {t} = useTranslation();
  const shoots = useCollection('shoots');
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const buildOptions = () =>
    shoots
      .getAll()
      .filter(shoot => shoot.end >= today || shoot.id === shootId)
      .sort((first, second) => first.start.localeCompare(second.start))
      .map(({id, name, start, end, location}) => ({
        value: id,
        label: name,
        description: joinDetails([formatDateRange(start, end), location]),
      }));

  return (
    <>
      <SelectRow
        icon={Clapperboard}
        label={t('common.shoot')}
        value={shoots.get(shootId)?.name}
        placeholder={t('common.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('common.shoot')}
          options={[
            {value: null, label: t('common.noShoot')},
            ...buildOptions(),
          ]}
          value={shootId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
