import {useNavigation} from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IconTile,
  joinDetails,
  ListRow,
  PendingPill,
  Pill,
} from '../../components';
import {getParcelState, type Parcel} from '../../domain/parcels';
import {useIsNarrow, useIsPending} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatDateRange} from '../../utils/dates';
import {PARCEL_STATE_TONES} from './parcelDisplay';

export const ParcelRow = memo(function ParcelRowView({
  parcel,
  today,
}: {
  parcel: Parcel;
  today: string;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isPending = useIsPending(parcel.id);
  const state = getParcelState(parcel, today);
  const route = joinDetails([
    t(`parcels.direction.${parcel.direction}`),
    parcel.carrier,
  ]);
  return (
    <ListRow
      title={parcel.contents || parcel.trackingNo}
      subtitle={`${formatDateRange(parcel.transitFrom, parcel.transitTo)}\n${route}`}
      leading={
        !isNarrow && (
          <IconTile
            icon={parcel.direction === 'in' ? ArrowDownLeft : ArrowUpRight}
          />
        )
      }
      trailing={
        isPending ? (
          <PendingPill />
        ) : (
          <Pill
            label={t(`parcels.state.${state}`)}
            tone={PARCEL_STATE_TONES[state]}
          />
        )
      }
      onPress={() =>
        navigation.navigate(RouteName.ParcelEdit, {parcelId: parcel.id})
      }
    />
  );
});
