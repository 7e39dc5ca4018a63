import Truck from 'lucide-react-native/icons/truck';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectRow, SelectSheet} from '../../components';
import type {Parcel} from '../../domain/parcels';

const PARCEL_STATUSES = [
  'created',
  'in_transit',
  'delivered',
  'exception',
] as const;

interface ParcelStatusRowProps {
  status: Parcel['status'];
  onChange: (status: Parcel['status']) => void;
}

export function ParcelStatusRow({status, onChange}: ParcelStatusRowProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectRow
        icon={Truck}
        label={t('office.status')}
        value={t(`parcels.state.${status}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('office.status')}
          options={PARCEL_STATUSES.map(value => ({
            value,
            label: t(`parcels.state.${value}`),
          }))}
          value={status}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
