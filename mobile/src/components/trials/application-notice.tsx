import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { TrialApplicationDetail, TrialEventSummary } from '@/lib/api/generated/types.gen';
import { formatDateTime } from '@/lib/text/format-date';

import { APPLICATION_STATUS_STYLES } from './application-status-badge';

export interface ApplicationProps {
  event: TrialEventSummary;
  application: TrialApplicationDetail;
}

/** What the status of the member's application means, and what happens next. */
export function ApplicationNotice({ event, application }: ApplicationProps) {
  const { t } = useTranslation('trials', { keyPrefix: 'application' });
  const { status, petName, deliveryAddress, reviewedAt } = application;
  const dueDate = formatDateTime(application.reviewDueAt ?? event.reviewDueAt);

  function getTexts(): { title: string; message: string } {
    switch (status) {
      case 'applied':
        return {
          title: t('applied.title', { petName }),
          message: t('applied.message', { date: formatDateTime(event.announceAt) }),
        };
      case 'selected':
        return {
          title: t('selected.title', { date: dueDate }),
          message: deliveryAddress
            ? t('selected.addressSaved', deliveryAddress)
            : t('selected.addressMissing'),
        };
      case 'overdue':
        return {
          title: t('overdue.title', { date: dueDate }),
          message: t(reviewedAt ? 'overdue.reviewedLate' : 'overdue.message'),
        };
      default:
        return { title: t(`${status}.title`), message: t(`${status}.message`) };
    }
  }

  if (status === 'applied' && petName === null) {
    return (
      <Notice tone="caution" title={t('petRemoved.title')} message={t('petRemoved.message')} />
    );
  }
  return <Notice {...APPLICATION_STATUS_STYLES[status]} {...getTexts()} />;
}
