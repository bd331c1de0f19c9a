import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { CampaignForm } from '@/components/donations/campaign-form';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useCampaign } from '@/lib/donations/campaign-queries';

export function CampaignFormScreen({ route }: ScreenProps<'CampaignForm'>) {
  const { t } = useTranslation('donations');
  const campaignId = route.params?.campaignId;
  const title = t(campaignId ? 'form.editTitle' : 'moderator.add');
  return (
    <Screen header={<StackHeader leading="close" title={title} />}>
      <ModeratorGate>
        {campaignId ? <StoredCampaignForm campaignId={campaignId} /> : <CampaignForm />}
      </ModeratorGate>
    </Screen>
  );
}

function StoredCampaignForm({ campaignId }: { campaignId: string }) {
  return (
    <QueryContent query={useCampaign(campaignId)} skeleton={<FormSkeleton />}>
      {(campaign) => <CampaignForm key={campaign.id} latestCampaign={campaign} />}
    </QueryContent>
  );
}
