import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinDetails, Text, Touchable} from '../../components';
import {getDayNumber, type Shoot} from '../../domain/shoots';
import {useToday} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {createStyles, radii, sizes, spacing, useColors} from '../../theme';
import {formatDateRange} from '../../utils/dates';
import {ShootPill} from './ShootPill';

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

export function ShootRow({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const isRunning = !!getDayNumber(shoot, today);
  const crewCount = shoot.crewIds.length;
  const kitCount = shoot.kitIds.length;
  const assignments = joinDetails([
    crewCount > 0 && t('shoots.crewCount', {count: crewCount}),
    kitCount > 0 && t('shoots.kitCount', {count: kitCount}),
  ]);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(RouteName.ShootDetail, {shootId: shoot.id})
      }
      style={styles.row}>
      <DateTile
        day={isRunning ? today : shoot.start}
        isHighlighted={isRunning}
      />
      <View style={styles.content}>
        <Text variant="row" numberOfLines={3}>
          {shoot.name}
        </Text>
        <Text variant="caption" isMuted numberOfLines={2}>
          {joinDetails([
            formatDateRange(shoot.start, shoot.end),
            shoot.location,
          ])}
        </Text>
        <View style={styles.status}>
          {assignments !== '' && (
            <Text variant="caption" isMuted>
              {assignments}
            </Text>
          )}
          <ShootPill shoot={shoot} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  content: {flex: 1},
  status: {
    marginTop: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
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
