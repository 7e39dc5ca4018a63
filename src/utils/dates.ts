import i18next from 'i18next';
import moment from 'moment-timezone';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** A YYYY-MM-DD date, which never shifts, or a timestamp, which is shown in the phone's zone. */
type DateInput = string | number | Date;

const DAY_FIRST_FORMATS = {
  weekday: 'ddd ',
  day: 'D',
  date: 'D MMM',
  year: ' YYYY',
};

// By moment's locale name; `en` is American English.
const FORMATS: Record<
  string,
  typeof DAY_FIRST_FORMATS & {isMonthFirst?: boolean}
> = {
  en: {
    weekday: 'ddd, ',
    day: 'D',
    date: 'MMM D',
    year: ', YYYY',
    isMonthFirst: true,
  },
  de: {weekday: 'ddd, ', day: 'D.', date: 'D. MMM', year: ' YYYY'},
};

function getFormats() {
  return (
    FORMATS[moment.locale()] ?? {...DAY_FIRST_FORMATS, isMonthFirst: false}
  );
}

/** Returns the phone's calendar date of `date`, as YYYY-MM-DD. */
export function toCalendarDate(date: DateInput): string {
  return moment(date).format(CALENDAR_DATE_FORMAT);
}

export function getDateInTimeZone(
  timestamp: DateInput,
  timeZone: string,
): string {
  return moment.tz(timestamp, timeZone).format(CALENDAR_DATE_FORMAT);
}

/** "15 Jan", with the year if it is not the current one. */
export function formatShortDate(date: DateInput): string {
  const formats = getFormats();
  const value = moment(date);
  return value.format(
    formats.date + (value.isSame(moment(), 'year') ? '' : formats.year),
  );
}

/** "Fri 15 Jan" */
export function formatDate(date: DateInput): string {
  return moment(date).format(getFormats().weekday) + formatShortDate(date);
}

/** "18:00" */
export function formatTime(timestamp: DateInput): string {
  return moment(timestamp).format('LT');
}

/** "Today", "Tomorrow", "Yesterday", or else "Fri 15 Jan". Inside a sentence, "today". */
export function formatRelativeDate(
  date: DateInput,
  {isInSentence = false} = {},
): string {
  const dayCount = moment(date)
    .startOf('day')
    .diff(moment().startOf('day'), 'days');
  const key = (['yesterday', 'today', 'tomorrow'] as const)[dayCount + 1];
  const word = key && i18next.t(`common.${key}`);
  return (isInSentence ? word?.toLowerCase() : word) ?? formatDate(date);
}

/** "Today, 07:41" or "Fri 15 Jan, 18:00". */
export function formatDateTime(
  timestamp: DateInput,
  options?: {isInSentence: boolean},
): string {
  return `${formatRelativeDate(timestamp, options)}, ${formatTime(timestamp)}`;
}

/** "11–13 Jan" or "30 Jan – 2 Feb". */
export function formatDateRange(start: string, end: string): string {
  const formats = getFormats();
  if (start === end) {
    return formatShortDate(start);
  }
  return moment(start).isSame(end, 'month') && !formats.isMonthFirst
    ? `${moment(start).format(formats.day)}–${formatShortDate(end)}`
    : `${formatShortDate(start)} – ${formatShortDate(end)}`;
}
