import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingPill, Pill} from '../../components';
import {buildShootQuery, findBookings} from '../../domain/bookings';
import {checkoutsByShoot} from '../../domain/kits';
import {countDays, getDayNumber, type Shoot} from '../../domain/shoots';
import {useDataSelector, useIsPending, useToday} from '../../hooks';
import {useBookingData} from '../Bookings/useBookingData';

/** The most urgent fact about a shoot, if it has one. */
export function ShootPill({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const data = useBookingData();
  const today = useToday();
  const isPending = useIsPending(shoot.id);
  const hasGearOut = useDataSelector(
    ({checkouts}) => checkoutsByShoot.find(checkouts, shoot.id).length > 0,
  );
  const hasClash = useMemo(() => {
    const query = buildShootQuery(data, shoot, today);
    return !!query && findBookings(data, query).length > 0;
  }, [data, shoot, today]);
  const dayNumber = getDayNumber(shoot, today);
  const dayCount = countDays(shoot);

  if (isPending) {
    return <PendingPill />;
  }
  if (hasClash) {
    return (
      <Pill tone="warning" icon={TriangleAlert} label={t('shoots.clash')} />
    );
  }
  if (dayNumber) {
    return (
      <Pill
        tone="info"
        label={
          dayCount > 1
            ? t('shoots.dayOf', {day: dayNumber, total: dayCount})
            : t('common.today')
        }
      />
    );
  }
  return shoot.end < today && hasGearOut ? (
    <Pill tone="warning" label={t('shoots.gearOut')} />
  ) : null;
}
