const LOCALE = 'en-GB';

export function formatCount(count: number): string {
  return count.toLocaleString(LOCALE);
}

/** Returns "1 item" or "1,204 items". */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatMoney(amount: string, currency: string): string {
  return Number(amount).toLocaleString(LOCALE, {style: 'currency', currency});
}

/** Returns "Fri 15 Jan, 18:00", with the year if it is not the current one. */
export function formatDateTime(timestamp: string, timeZone: string): string {
  const date = new Date(timestamp);
  const isCurrentYear = date.getFullYear() === new Date().getFullYear();
  return date.toLocaleString(LOCALE, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: isCurrentYear ? undefined : 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
}
