import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {createStyles, radii, sizes, useColors} from '../theme';
import {formatDate} from '../utils/dates';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Both days are included, as YYYY-MM-DD. */
export interface DateRange {
  start: string;
  end: string;
}

interface RangeCalendarProps {
  range: DateRange | null;
  onSelectDay: (day: string) => void;
}

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

// Marking each day through `markedDates` would cost time in proportion to the range.
const RangeContext = createContext<DateRange | null>(null);

export function RangeCalendar({range, onSelectDay}: RangeCalendarProps) {
  const styles = useStyles();
  return (
    <RangeContext value={range}>
      <Calendar
        current={range?.start}
        firstDay={moment.localeData().firstDayOfWeek()}
        style={styles.calendar}
        disableMonthChange
        enableSwipeMonths
        customHeader={MonthHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        onDayPress={({dateString}) => onSelectDay(dateString)}
      />
    </RangeContext>
  );
}

function MonthHeader({
  month,
  addMonth,
}: {
  month: {getTime(): number};
  addMonth: (count: number) => void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text role="heading" variant="row" align="center" style={styles.column}>
          {moment(month.getTime()).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {moment.weekdaysMin(true).map(name => (
          <Text
            key={name}
            variant="caption"
            isMuted
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.column}>
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  onPress?: (date?: DateData) => void;
}

function DayCell({date, state, onPress}: DayCellProps) {
  const colors = useColors();
  const styles = useStyles();
  const range = useContext(RangeContext);
  const day = date?.dateString ?? '';
  const isInRange = range !== null && range.start <= day && day <= range.end;
  const isStart = day === range?.start;
  const isEnd = day === range?.end;
  const isEdge = isStart || isEnd;
  return (
    <Touchable
      aria-label={formatDate(day)}
      aria-selected={isInRange}
      onPress={() => onPress?.(date)}
      style={styles.day}>
      {isInRange && (
        <View
          style={[
            styles.band,
            isStart && styles.bandStart,
            isEnd && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          state === 'today' && styles.today,
          isEdge && styles.edge,
        ]}>
        <Text
          variant={isEdge ? 'strong' : 'body'}
          color={isEdge ? colors.onAccent : undefined}
          isMuted={state === 'disabled'}
          maxFontSizeMultiplier={1.4}>
          {date?.day}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  // As tall as a month of six weeks, so that the arrows do not move between months.
  calendar: {minHeight: 346, paddingLeft: 0, paddingRight: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1},
  weekdays: {paddingVertical: 4},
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
    backgroundColor: colors.accentTint,
  },
  bandStart: {left: '50%'},
  bandEnd: {right: '50%'},
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: {borderWidth: 1, borderColor: colors.accent},
  edge: {backgroundColor: colors.accent},
}));
