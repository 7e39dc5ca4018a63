import Big from 'big.js';
import type {Collection} from './Collection';
import {createGroupIndex, createSearchIndex} from './indexes';
import type {RecordOf} from './records';
import {foldText} from './text';

export type Shoot = RecordOf<'shoots'>;

/** The first and the last day, as YYYY-MM-DD. Such dates compare as strings. */
export interface DayRange {
  start: string;
  end: string;
}

const DAY_MS = 24 * 60 * 60 * 1000;

export const shootsByPerson = createGroupIndex<Shoot>(shoot => shoot.crewIds);

/** Searches name and location. The results are sorted by start, then by name. */
export const searchShoots = createSearchIndex<Shoot>({
  getSearchText: shoot => `${shoot.name}\n${shoot.location}`,
  getSortKey: shoot => `${shoot.start}${foldText(shoot.name)}`,
});

// Date.parse reads a date without a time as UTC, which has no daylight saving time.
export function countDays({start, end}: DayRange): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS + 1;
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function hasOverlap(first: DayRange, second: DayRange): boolean {
  return first.start <= second.end && second.start <= first.end;
}

export function compareByStart(first: DayRange, second: DayRange): number {
  return Date.parse(first.start) - Date.parse(second.start);
}

/** Returns which day of `shoot` `day` is, counting from 1, or undefined outside the shoot. */
export function getDayNumber(shoot: DayRange, day: string): number | undefined {
  return hasOverlap(shoot, {start: day, end: day})
    ? countDays({start: shoot.start, end: day})
    : undefined;
}

export function getTravelTotal(
  shoot: DayRange & Pick<Shoot, 'travelRatePerDay'>,
): string {
  return new Big(shoot.travelRatePerDay).times(countDays(shoot)).toFixed(2);
}

/** Returns the shoots that have not ended before `today`, the earliest first. */
export function listUpcomingShoots(
  shoots: Collection<Shoot>,
  today: string,
  query = '',
): Shoot[] {
  return searchShoots(shoots, query, shoot => shoot.end >= today);
}

/** Returns the shoots that ended before `today`, the latest first. */
export function listPastShoots(
  shoots: Collection<Shoot>,
  today: string,
  query = '',
): Shoot[] {
  return searchShoots(shoots, query, shoot => shoot.end < today).reverse();
}

export function listShootsInRange(
  shoots: Collection<Shoot>,
  range: DayRange,
): Shoot[] {
  return searchShoots(shoots, '', shoot => hasOverlap(shoot, range));
}

/** Returns the shoots that run on `today`, with those of the member `memberId` first. */
export function listTodaysShoots(
  shoots: Collection<Shoot>,
  today: string,
  memberId: string,
): Shoot[] {
  const isMine = (shoot: Shoot) => shoot.crewIds.includes(memberId);
  const todaysShoots = listShootsInRange(shoots, {start: today, end: today});
  return [
    ...todaysShoots.filter(isMine),
    ...todaysShoots.filter(shoot => !isMine(shoot)),
  ];
}

/** Returns how many of `shoots` run on each day of `range` that has one. */
export function countShootsByDay(
  shoots: readonly DayRange[],
  range: DayRange,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (let day = range.start; day <= range.end; day = addDays(day, 1)) {
    const count = shoots.filter(
      shoot => shoot.start <= day && day <= shoot.end,
    ).length;
    if (count > 0) {
      counts.set(day, count);
    }
  }
  return counts;
}
