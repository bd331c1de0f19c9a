import houseImage from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/layout';
import { RowLabel } from '@/components/ui/row-label';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';
import { formatCampaignEnd } from '@/lib/donations/format-campaign-end';

export function CampaignHeading({ campaign }: { campaign: CampaignSummary }) {
  const { t } = useTranslation('donations');
  const { title, shelterName, photoUrl } = campaign;
  return (
    <Row gap="md">
      <Avatar name={shelterName} photoUrl={photoUrl} illustration={houseImage} size={56} />
      <RowLabel
        variant="row"
        label={title}
        description={t('byline', { shelterName, end: formatCampaignEnd(campaign) })}
      />
    </Row>
  );
}
