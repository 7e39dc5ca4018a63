import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hasOverlap,
  listPastShoots,
  listShootsInRange,
  listUpcomingShoots,
  type Shoot,
} from '../../domain/shoots';
import {useCollection, useToday} from '../../hooks';
import {formatDate} from '../../utils/dates';
import {groupBy} from '../../utils/groupBy';
import {buildSection} from '../../utils/listSections';
import {formatMonthHeading, getMonthRange} from '../../utils/months';

export const SHOOT_VIEWS = ['upcoming', 'calendar', 'past'] as const;

export type ShootView = (typeof SHOOT_VIEWS)[number];

function groupByMonth(shoots: readonly Shoot[]): (Shoot | string)[] {
  return [...groupBy(shoots, shoot => shoot.start.slice(0, 7))].flatMap(
    ([month, monthShoots]) => [
      formatMonthHeading(`${month}-01`),
      ...monthShoots,
    ],
  );
}

/** Returns the rows of the Shoots tab for `view`, and the props of its calendar. */
export function useShootRows(view: ShootView, query: string) {
  const {t} = useTranslation();
  const shoots = useCollection('shoots');
  const today = useToday();
  const [month, setMonth] = useState(() => getMonthRange(today));
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  const monthShoots = useMemo(
    () => listShootsInRange(shoots, month),
    [shoots, month],
  );

  const rows = useMemo(() => {
    if (view === 'calendar') {
      return selectedDay
        ? buildSection(
            formatDate(selectedDay),
            monthShoots.filter(shoot =>
              hasOverlap(shoot, {start: selectedDay, end: selectedDay}),
            ),
          )
        : monthShoots;
    }
    if (view === 'past') {
      return groupByMonth(listPastShoots(shoots, today, query));
    }
    const upcomingShoots = listUpcomingShoots(shoots, today, query);
    return [
      ...buildSection(
        t('common.today'),
        upcomingShoots.filter(shoot => shoot.start <= today),
      ),
      ...groupByMonth(upcomingShoots.filter(shoot => shoot.start > today)),
    ];
  }, [view, query, shoots, monthShoots, selectedDay, today, t]);

  const calendarProps = {
    month,
    shoots: monthShoots,
    selectedDay,
    onMonthChange(nextMonth: typeof month) {
      setMonth(nextMonth);
      setSelectedDay(null);
    },
    onDayPress: (day: string) =>
      setSelectedDay(previousDay => (previousDay === day ? null : day)),
  };
  return {rows, calendarProps};
}
