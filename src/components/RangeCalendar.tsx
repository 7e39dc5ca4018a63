import moment from 'moment';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {formatDate, toCalendarDate} from '../utils/dates';
import {CalendarCell} from './CalendarCell';
import {CalendarHeader} from './CalendarHeader';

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
  return (
    <CalendarHeader
      day={toCalendarDate(month.getTime())}
      onShiftMonth={addMonth}
    />
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  onPress?: (date?: DateData) => void;
}

function DayCell({date, state, onPress}: DayCellProps) {
  const range = useContext(RangeContext);
  const day = date?.dateString ?? '';
  const isInRange = range !== null && range.start <= day && day <= range.end;
  const isStart = day === range?.start;
  const isEnd = day === range?.end;
  const column = moment(day).weekday();
  return (
    <CalendarCell
      dayOfMonth={date?.day}
      accessibilityLabel={formatDate(day)}
      band={
        isInRange
          ? {isStart: isStart || column === 0, isEnd: isEnd || column === 6}
          : undefined
      }
      isSelected={isInRange}
      isFilled={isStart || isEnd}
      isToday={state === 'today'}
      isOutsideMonth={state === 'disabled'}
      onPress={() => onPress?.(date)}
    />
  );
}

const styles = StyleSheet.create({
  // As tall as a month of six weeks, so that the arrows do not move between months.
  calendar: {minHeight: 346, paddingLeft: 0, paddingRight: 0},
});
