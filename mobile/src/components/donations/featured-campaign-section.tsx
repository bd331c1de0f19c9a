import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { SectionHeader } from '@/components/ui/section-header';
import { Touchable } from '@/components/ui/touchable';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';
import { useCampaigns } from '@/lib/donations/campaign-queries';

import { CampaignCardSkeleton } from './campaign-card-skeleton';
import { CampaignHeading } from './campaign-heading';
import { CampaignProgress } from './campaign-progress';
import { DonateButton } from './donate-button';
import { EmptyCampaignsState } from './empty-campaigns-state';

/** The active campaign that ends first. */
export function FeaturedCampaignSection() {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();
  const campaignsQuery = useCampaigns('active');
  return (
    <Column gap="md">
      <SectionHeader title={t('title')} onSeeAll={() => navigation.navigate('Campaigns')} />
      <QueryContent isCompact query={campaignsQuery} skeleton={<CampaignCardSkeleton />}>
        {({ pages }) => {
          const campaign = pages[0]?.items[0];
          if (!campaign) return <EmptyCampaignsState status="active" isCompact />;
          // The key closes an open donation sheet when another campaign takes this position.
          return <FeaturedCampaignCard key={campaign.id} campaign={campaign} />;
        }}
      </QueryContent>
    </Column>
  );
}

function FeaturedCampaignCard({ campaign }: { campaign: CampaignSummary }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Campaign', { campaignId: campaign.id })}>
        <CampaignHeading campaign={campaign} />
      </Touchable>
      <CampaignProgress campaign={campaign} />
      <DonateButton campaign={campaign} />
    </Card>
  );
}
