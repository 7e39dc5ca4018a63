import {useNavigation} from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListRow,
  Pill,
  RowCard,
  SectionHeader,
} from '../../components';
import {findBookings} from '../../domain/bookings';
import {useToday} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatDateRange} from '../../utils/dates';
import {useBookingData} from './useBookingData';

const PREVIEW_COUNT = 3;

/** The item's current and upcoming bookings. It renders nothing if there are none. */
export function ItemBookingsSection({itemId}: {itemId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const data = useBookingData();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const bookings = useMemo(
    () => findBookings(data, {itemIds: [itemId], start: today}),
    [data, itemId, today],
  );
  if (bookings.length === 0) {
    return null;
  }

  const shownBookings = isExpanded
    ? bookings
    : bookings.slice(0, PREVIEW_COUNT);
  return (
    <>
      <SectionHeader
        title={t('bookings.title')}
        action={
          shownBookings.length < bookings.length
            ? {label: t('common.seeAll'), onPress: () => setIsExpanded(true)}
            : undefined
        }
      />
      <RowCard>
        {shownBookings.map(({id, shootName, start, end}) => (
          <ListRow
            key={id}
            title={shootName ?? t('bookings.rental')}
            subtitle={formatDateRange(start, end)}
            leading={
              <IconTile icon={shootName === null ? FileText : Clapperboard} />
            }
            trailing={<Pill tone="warning" label={t('bookings.booked')} />}
            onPress={
              shootName === null
                ? undefined
                : () =>
                    navigation.navigate(RouteName.ShootDetail, {shootId: id})
            }
          />
        ))}
      </RowCard>
    </>
  );
}
