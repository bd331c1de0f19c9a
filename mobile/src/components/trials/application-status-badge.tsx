import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/colors';
import type { TrialApplicationStatus } from '@/lib/api/generated/types.gen';

export const APPLICATION_STATUS_STYLES: Record<
  TrialApplicationStatus,
  { tone: Tone; icon?: LucideIcon }
> = {
  applied: { tone: 'info', icon: Check },
  selected: { tone: 'success', icon: Gift },
  notSelected: { tone: 'neutral' },
  reviewed: { tone: 'success', icon: Check },
  overdue: { tone: 'danger', icon: TriangleAlert },
};

export function ApplicationStatusBadge({ status }: { status: TrialApplicationStatus }) {
  const { t } = useTranslation('trials');
  return (
    <Badge {...APPLICATION_STATUS_STYLES[status]} label={t(`applicationStatuses.${status}`)} />
  );
}
