import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/lib/i18n/i18n';

// parseISO reads a date without a time as local midnight; `new Date` would read it as UTC.

/** "Jan 6", or "Jan 6, 2024" outside the current year. */
export function formatDate(isoText: string): string {
  const date = parseISO(isoText);
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** "3:05 PM", in the phone's time zone. */
export function formatTime(isoText: string): string {
  return format(parseISO(isoText), 'h:mm a');
}

/** "Jan 6, 3:05 PM", in the phone's time zone. A line never breaks before "PM". */
export function formatDateTime(isoText: string): string {
  return `${formatDate(isoText)}, ${formatTime(isoText).replace(' ', '\u00a0')}`;
}

/** "Just now", "5m ago", "3h ago", "2d ago", and the date from one week on. */
export function formatRelativeTime(isoText: string): string {
  const minuteCount = differenceInMinutes(new Date(), parseISO(isoText));
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return i18n.t('time.justNow');
  if (hourCount < 1) return i18n.t('time.minutesAgo', { count: minuteCount });
  if (dayCount < 1) return i18n.t('time.hoursAgo', { count: hourCount });
  if (dayCount < 7) return i18n.t('time.daysAgo', { count: dayCount });
  return formatDate(isoText);
}
