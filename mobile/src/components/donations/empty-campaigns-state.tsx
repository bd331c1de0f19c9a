import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { CampaignStatus } from '@/lib/api/generated/types.gen';

interface EmptyCampaignsStateProps {
  status: CampaignStatus;
  isCompact?: boolean;
}

export function EmptyCampaignsState({ status, isCompact }: EmptyCampaignsStateProps) {
  const { t } = useTranslation('donations');
  return (
    <EmptyState
      icon={HeartHandshake}
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
      isCompact={isCompact}
    />
  );
}
