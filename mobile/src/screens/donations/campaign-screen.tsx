import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';

import {
  CampaignOverview,
  CampaignOverviewSkeleton,
} from '@/components/donations/campaign-overview';
import { DonateButton } from '@/components/donations/donate-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { StackHeader } from '@/components/ui/header';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { ScreenProps } from '@/constants/routes';
import { useCampaign } from '@/lib/donations/campaign-queries';

export function CampaignScreen({ route, navigation }: ScreenProps<'Campaign'>) {
  const { t } = useTranslation('donations');
  const campaignQuery = useCampaign(route.params.campaignId);
  const notFoundState = (
    <NotFoundState
      icon={HeartHandshake}
      title={t('notFound.title')}
      action={{ label: t('notFound.action'), onPress: () => navigation.popTo('Campaigns') }}
    />
  );
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryContent
        query={campaignQuery}
        skeleton={<CampaignOverviewSkeleton />}
        notFoundState={notFoundState}
      >
        {(campaign) => (
          <>
            <ScrollContent padding="none" onRefresh={campaignQuery.refetch}>
              <CampaignOverview campaign={campaign} />
            </ScrollContent>
            <BottomBar>
              <DonateButton key={campaign.id} campaign={campaign} />
            </BottomBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
