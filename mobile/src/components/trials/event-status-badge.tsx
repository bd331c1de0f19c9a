import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { TrialEventSummary } from '@/lib/api/generated/types.gen';
import { formatDate } from '@/lib/text/format-date';
import { countDaysUntil } from '@/lib/trials/trial-labels';

const STATUS_TONES = {
  draft: 'outline',
  scheduled: 'info',
  drawing: 'caution',
  announced: 'info',
  closed: 'neutral',
} as const;

export function EventStatusBadge({ event }: { event: TrialEventSummary }) {
  const { t } = useTranslation('trials');
  if (event.status === 'open') {
    const label = t('eventStatuses.open', { count: countDaysUntil(event.applyUntil) });
    return <Badge tone="solid" icon={Clock} label={label} />;
  }
  const label = t(`eventStatuses.${event.status}`, { date: formatDate(event.weekStart) });
  return <Badge tone={STATUS_TONES[event.status]} label={label} />;
}
