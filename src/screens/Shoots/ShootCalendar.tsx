import moment from 'moment';
import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {Card} from '../../components';
import {CalendarCell} from '../../components/CalendarCell';
import {CalendarHeader} from '../../components/CalendarHeader';
import {
  addDays,
  countShootsByDay,
  type DayRange,
  type Shoot,
} from '../../domain/shoots';
import {useToday} from '../../hooks';
import {sizes, spacing} from '../../theme';
import {getMonthRange} from '../../utils/months';

const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const MIN_GRID_WIDTH = 7 * sizes.touchTarget;

interface ShootCalendarProps {
  month: DayRange;
  /** The shoots that overlap `month`. */
  shoots: readonly Shoot[];
  selectedDay: string | null;
  onMonthChange: (month: DayRange) => void;
  onDayPress: (day: string) => void;
}

const ShootCountsContext = createContext<ReadonlyMap<string, number>>(
  new Map(),
);

export function ShootCalendar({
  month,
  shoots,
  selectedDay,
  onMonthChange,
  onDayPress,
}: ShootCalendarProps) {
  const {i18n} = useTranslation();
  const shootCounts = useMemo(
    () => countShootsByDay(shoots, month),
    [shoots, month],
  );
  // On a narrow phone the card extends into the page margins, so that each day is a touch target.
  const pageWidth = useWindowDimensions().width - 2 * sizes.pageMargin;
  const marginHorizontal = Math.min(pageWidth - MIN_GRID_WIDTH, 0) / 2;

  return (
    <Card style={[styles.card, {marginHorizontal}]}>
      <CalendarHeader
        day={month.start}
        onShiftMonth={monthOffset =>
          onMonthChange(getMonthRange(month.start, monthOffset))
        }
      />
      <ShootCountsContext value={shootCounts}>
        <Calendar
          // A new instance does not announce the month, which the library does in English only.
          key={`${month.start} ${i18n.language}`}
          current={month.start}
          firstDay={moment.localeData().firstDayOfWeek()}
          hideExtraDays
          disableMonthChange
          markedDates={selectedDay ? {[selectedDay]: {selected: true}} : {}}
          customHeader={EmptyHeader}
          dayComponent={DayCell}
          style={styles.grid}
          theme={THEME}
          onDayPress={({dateString}) => onDayPress(dateString)}
        />
      </ShootCountsContext>
    </Card>
  );
}

/** The real header is outside the Calendar, so that it keeps the focus when the month changes. */
function EmptyHeader() {
  return null;
}

interface DayCellProps {
  date?: DateData;
  marking?: {selected?: boolean};
  onPress?: (date?: DateData) => void;
}

function DayCell({date, marking, onPress}: DayCellProps) {
  const {t} = useTranslation();
  const today = useToday();
  const shootCounts = useContext(ShootCountsContext);
  const day = date?.dateString ?? today;
  const count = shootCounts.get(day) ?? 0;
  const column = moment(day).weekday();
  const band = {
    isStart: column === 0 || !shootCounts.has(addDays(day, -1)),
    isEnd: column === 6 || !shootCounts.has(addDays(day, 1)),
  };
  return (
    <CalendarCell
      dayOfMonth={date?.day}
      accessibilityLabel={`${moment(day).format('dddd, LL')}: ${t('shoots.shootCount', {count})}`}
      band={count > 0 ? band : undefined}
      dotCount={count}
      isSelected={!!marking?.selected}
      isToday={day === today}
      onPress={() => onPress?.(date)}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: 0,
    gap: 0,
  },
  grid: {paddingLeft: 0, paddingRight: 0},
});
