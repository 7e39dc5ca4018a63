import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {Card, IconButton, Text} from '../../components';
import {
  addDays,
  countShootsByDay,
  type DayRange,
  type Shoot,
} from '../../domain/shoots';
import {spacing, useColors} from '../../theme';
import {CalendarDay, type DayMarking} from './CalendarDay';
import {formatMonthHeading, getMonthRange} from './months';

const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface ShootCalendarProps {
  month: DayRange;
  /** The shoots that overlap `month`. */
  shoots: readonly Shoot[];
  selectedDay: string | null;
  onMonthChange: (month: DayRange) => void;
  onDayPress: (day: string) => void;
}

/** Replaces the library's header, which has its own locale data and unlabelled arrows. */
function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {moment.weekdaysMin(true).map(weekday => (
        <Text
          key={weekday}
          variant="caption"
          isMuted
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.fill}>
          {weekday}
        </Text>
      ))}
    </View>
  );
}

export function ShootCalendar({
  month,
  shoots,
  selectedDay,
  onMonthChange,
  onDayPress,
}: ShootCalendarProps) {
  const {t, i18n} = useTranslation();
  const {accent} = useColors();
  const firstWeekday = moment.localeData().firstDayOfWeek();

  const markedDates = useMemo(() => {
    const counts = countShootsByDay(shoots, month);
    const markings: Record<string, DayMarking> = {};
    counts.forEach((count, day) => {
      const column = moment(day).weekday();
      markings[day] = {
        dots: Array.from({length: count}, () => ({color: accent})),
        startingDay: column === 0 || !counts.has(addDays(day, -1)),
        endingDay: column === 6 || !counts.has(addDays(day, 1)),
      };
    });
    return selectedDay
      ? {...markings, [selectedDay]: {...markings[selectedDay], selected: true}}
      : markings;
  }, [accent, month, selectedDay, shoots]);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          onPress={() => onMonthChange(getMonthRange(month.start, -1))}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="row"
          align="center"
          style={styles.fill}>
          {formatMonthHeading(month.start)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          onPress={() => onMonthChange(getMonthRange(month.start, 1))}
        />
      </View>
      <Calendar
        // A new instance does not announce the month, which the library does in English only.
        key={`${month.start} ${i18n.language}`}
        current={month.start}
        firstDay={firstWeekday}
        hideExtraDays
        disableMonthChange
        markedDates={markedDates}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={THEME}
        onDayPress={({dateString}) => onDayPress(dateString)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm, paddingBottom: spacing.md, gap: 0},
  heading: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {flexDirection: 'row', paddingVertical: spacing.xs},
  fill: {flex: 1},
});
