import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {Text, Touchable} from '../../components';
import {useToday} from '../../hooks';
import {createStyles, radii, sizes, useColors} from '../../theme';

const MAX_DOT_COUNT = 3;

export interface DayMarking {
  /** One for each shoot on the day. */
  dots?: {color: string}[];
  selected?: boolean;
  /** Whether the day is the first, or the last, of consecutive days with shoots. */
  startingDay?: boolean;
  endingDay?: boolean;
}

interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({date, marking = {}, onPress}: CalendarDayProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isToday = date?.dateString === useToday();
  const {
    dots = [],
    selected: isSelected = false,
    startingDay,
    endingDay,
  } = marking;
  const hasShoots = dots.length > 0;
  const textColor = hasShoots ? colors.tones.info.text : colors.text;

  return (
    <Touchable
      aria-label={`${moment(date?.dateString).format('dddd, LL')}: ${t('shoots.shootCount', {count: dots.length})}`}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      style={styles.day}>
      {hasShoots && (
        <View
          style={[
            styles.band,
            startingDay && styles.bandStart,
            endingDay && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}>
        <Text
          variant={hasShoots || isToday ? 'strong' : 'body'}
          color={isSelected ? colors.onAccent : textColor}
          maxFontSizeMultiplier={1.2}>
          {date?.day}
        </Text>
        <View style={styles.dots}>
          {dots.slice(0, MAX_DOT_COUNT).map(({color}, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                {backgroundColor: isSelected ? colors.onAccent : color},
              ]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  day: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    backgroundColor: colors.tones.info.background,
  },
  bandStart: {
    left: '50%',
    marginLeft: -19,
    borderTopLeftRadius: 19,
    borderBottomLeftRadius: 19,
  },
  bandEnd: {
    right: '50%',
    marginRight: -19,
    borderTopRightRadius: 19,
    borderBottomRightRadius: 19,
  },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.accent},
  selected: {backgroundColor: colors.accent},
  dots: {position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2},
  dot: {width: 4, height: 4, borderRadius: radii.round},
}));
