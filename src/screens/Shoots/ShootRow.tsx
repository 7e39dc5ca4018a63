import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow, PendingPill, Pill, Text} from '../../components';
import {buildShootQuery, findBookings} from '../../domain/bookings';
import {checkoutsByShoot} from '../../domain/kits';
import {countDays, getDayNumber, type Shoot} from '../../domain/shoots';
import {useDataSelector, useIsPending, useToday} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {createStyles, radii, sizes, useColors} from '../../theme';
import {formatDateRange} from '../../utils/dates';
import {useBookingData} from '../Bookings/useBookingData';

function DateTile({day, isHighlighted}: {day: string; isHighlighted: boolean}) {
  const colors = useColors();
  const styles = useStyles();
  const color = isHighlighted ? colors.onAccent : colors.accent;
  return (
    <View
      aria-hidden
      style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Text
        variant="badge"
        color={color}
        allowFontScaling={false}
        style={styles.weekday}>
        {moment(day).format('ddd')}
      </Text>
      <Text
        variant="title"
        color={color}
        allowFontScaling={false}
        style={styles.day}>
        {moment(day).format('D')}
      </Text>
    </View>
  );
}

function ShootPill({shoot}: {shoot: Shoot}) {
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

export function ShootRow({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isRunning = !!getDayNumber(shoot, today);
  const kitCount = shoot.kitIds.length;
  return (
    <ListRow
      title={shoot.name}
      subtitle={[
        formatDateRange(shoot.start, shoot.end),
        shoot.location,
        kitCount > 0 && t('shoots.kitCount', {count: kitCount}),
      ]}
      leading={
        <DateTile
          day={isRunning ? today : shoot.start}
          isHighlighted={isRunning}
        />
      }
      trailing={<ShootPill shoot={shoot} />}
      onPress={() =>
        navigation.navigate(RouteName.ShootDetail, {shootId: shoot.id})
      }
    />
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentTint,
  },
  highlighted: {backgroundColor: colors.accent},
  weekday: {fontSize: 11, lineHeight: 15},
  day: {lineHeight: 22},
}));
