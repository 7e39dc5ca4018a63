import Truck from 'lucide-react-native/icons/truck';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchableListScreen} from '../../components';
import {searchParcels} from '../../domain/office';
import {
  getParcelState,
  type Parcel,
  type ParcelState,
} from '../../domain/parcels';
import {useCollection, useToday} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {flattenSections} from '../../utils/listSections';
import {ParcelRow} from './ParcelRow';

/** Returns the matching parcels under section titles: the next due first, the last delivered first. */
function useParcelRows(query: string, today: string): (Parcel | string)[] {
  const {t} = useTranslation();
  const parcels = useCollection('parcels');
  return useMemo(() => {
    const matches = searchParcels(parcels, query);
    const selectParcels = (...states: ParcelState[]) =>
      matches.filter(parcel => states.includes(getParcelState(parcel, today)));
    return flattenSections([
      {
        title: t('parcels.sections.attention'),
        rows: selectParcels('late', 'exception'),
      },
      {
        title: t('parcels.sections.open'),
        rows: selectParcels('created', 'in_transit'),
      },
      {
        title: t('parcels.sections.done'),
        rows: selectParcels('delivered').reverse(),
      },
    ]);
  }, [parcels, query, t, today]);
}

export function ParcelsScreen({navigation}: ScreenProps<RouteName.Parcels>) {
  const {t} = useTranslation();
  const today = useToday();
  const hasParcels = useCollection('parcels').size > 0;
  const [query, setQuery] = useState('');
  const rows = useParcelRows(query, today);

  const addParcel = () => navigation.navigate(RouteName.ParcelEdit);

  return (
    <SearchableListScreen<Parcel>
      title={t('parcels.title')}
      hasRecords={hasParcels}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('parcels.search'),
      }}
      createAction={{label: t('parcels.new'), onPress: addParcel}}
      rows={rows}
      renderRow={parcel => <ParcelRow parcel={parcel} today={today} />}
      emptyState={{
        icon: Truck,
        title: t('parcels.empty.title'),
        hint: t('parcels.empty.hint'),
      }}
    />
  );
}
