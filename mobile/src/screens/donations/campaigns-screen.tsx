import { useTranslation } from 'react-i18next';

import { CampaignList } from '@/components/donations/campaign-list';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function CampaignsScreen() {
  const { t } = useTranslation('donations');
  return (
    <Screen isGrouped header={<StackHeader title={t('title')} />}>
      <CampaignList destination="Campaign" />
    </Screen>
  );
}
