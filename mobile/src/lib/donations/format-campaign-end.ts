import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { CampaignSummary } from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';
import { formatDate } from '@/lib/text/format-date';

/** "12 days left", "Ends today" or "Ended Jan 6". */
export function formatCampaignEnd({ status, endsAt }: CampaignSummary): string {
  if (status === 'ended') return i18n.t('donations:endedOn', { date: formatDate(endsAt) });
  const dayCount = differenceInCalendarDays(parseISO(endsAt), new Date());
  return dayCount > 0
    ? i18n.t('donations:daysLeft', { count: dayCount })
    : i18n.t('donations:endsToday');
}
