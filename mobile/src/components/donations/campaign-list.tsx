import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { QueryList } from '@/components/ui/query-list';
import { Text } from '@/components/ui/text';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import type { CampaignStatus, CampaignSummary } from '@/lib/api/generated/types.gen';
import { zCampaignStatus } from '@/lib/api/generated/zod.gen';
import { useCampaigns } from '@/lib/donations/campaign-queries';

import { CampaignCardSkeleton } from './campaign-card-skeleton';
import { CampaignHeading } from './campaign-heading';
import { CampaignProgress } from './campaign-progress';
import { EmptyCampaignsState } from './empty-campaigns-state';

interface CampaignListProps {
  /** The screen that a card opens. */
  destination: 'Campaign' | 'CampaignForm';
  header?: ReactElement;
  hasFloatingButton?: boolean;
}

/** Campaign cards in an Active and an Ended tab. */
export function CampaignList({ destination, header, hasFloatingButton }: CampaignListProps) {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();
  const [status, setStatus] = useState<CampaignStatus>('active');
  const campaignsQuery = useCampaigns(status);
  const tabs = zCampaignStatus.options.map((value) => ({ value, label: t(`statuses.${value}`) }));
  const renderCampaign = useCallback(
    ({ item }: { item: CampaignSummary }) => (
      <Card onPress={() => navigation.navigate(destination, { campaignId: item.id })}>
        <CampaignHeading campaign={item} />
        <Text variant="label" weight="regular" color="textSecondary" numberOfLines={2}>
          {getFirstParagraph(item.shelterDescription)}
        </Text>
        <CampaignProgress campaign={item} />
      </Card>
    ),
    [navigation, destination],
  );
  return (
    <>
      <UnderlineTabs options={tabs} value={status} onChange={setStatus} />
      <QueryList
        key={status}
        variant="cards"
        hasFloatingButton={hasFloatingButton}
        header={header}
        query={campaignsQuery}
        renderItem={renderCampaign}
        skeleton={<CampaignCardSkeleton />}
        emptyState={<EmptyCampaignsState status={status} />}
      />
    </>
  );
}

function getFirstParagraph(text: string): string | undefined {
  return text.split('\n')[0];
}
