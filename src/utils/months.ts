import moment from 'moment';
import type {DayRange} from '../domain/shoots';
import {toCalendarDate} from './dates';

export function getMonthRange(day: string, monthOffset = 0): DayRange {
  const month = moment(day).add(monthOffset, 'month');
  return {
    start: toCalendarDate(month.startOf('month').toDate()),
    end: toCalendarDate(month.endOf('month').toDate()),
  };
}

export function formatMonthHeading(day: string): string {
  // Spanish month names are lowercase, except at the start of a heading.
  const label = moment(day).format('MMMM YYYY');
  return label.charAt(0).toUpperCase() + label.slice(1);
}
