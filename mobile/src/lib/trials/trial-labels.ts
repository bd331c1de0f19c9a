import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { TrialEventDetail, TrialEventSummary } from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';
import { formatDate } from '@/lib/text/format-date';
import { formatNumber } from '@/lib/text/format-number';

type EventCounts = Pick<TrialEventSummary, 'slots' | 'applicantCount'>;

/** 0 for today or earlier, 1 for tomorrow, in the phone's time zone. */
export function countDaysUntil(isoText: string): number {
  return Math.max(differenceInCalendarDays(parseISO(isoText), new Date()), 0);
}

export function formatEventCounts({ slots, applicantCount }: EventCounts): string {
  return i18n.t('trials:counts', {
    count: slots,
    slots: formatNumber(slots),
    applicants: formatNumber(applicantCount),
  });
}

/** "1 in 7", or a percentage above 50%, where rounded odds would mislead. */
export function formatWinningChance({ slots, applicantCount }: EventCounts): string {
  const applicantsPerSlot = Math.max(applicantCount / slots, 1);
  return applicantsPerSlot >= 2
    ? i18n.t('trials:stats.odds', { total: formatNumber(Math.round(applicantsPerSlot)) })
    : i18n.t('trials:stats.percent', { percent: Math.floor(100 / applicantsPerSlot) });
}

/** Why the caller cannot apply, or undefined if they can. */
export function getIneligibilityMessage(event: TrialEventDetail): string | undefined {
  if (event.application) return i18n.t('errors:codes.ALREADY_APPLIED');
  switch (event.ineligibilityReason) {
    case null:
      return undefined;
    case 'closed':
      return i18n.t('trials:ineligibility.closed', { date: formatDate(event.applyUntil) });
    case 'barred':
      return i18n.t('trials:ineligibility.barred', { count: event.remainingBarredEventCount });
    case 'noMatchingPet':
      return i18n.t(`trials:ineligibility.noMatchingPet.${event.product.species}`);
    default:
      return i18n.t(`trials:ineligibility.${event.ineligibilityReason}`);
  }
}
