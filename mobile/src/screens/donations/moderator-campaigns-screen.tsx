import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { CampaignList } from '@/components/donations/campaign-list';
import { CreateButton } from '@/components/moderator/create-button';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';

export function ModeratorCampaignsScreen({ navigation }: ScreenProps<'ModeratorCampaigns'>) {
  const { t } = useTranslation('donations');
  return (
    <Screen isGrouped header={<StackHeader title={t('moderator.title')} />}>
      <ModeratorGate>
        <CampaignList destination="CampaignForm" hasFloatingButton />
        <CreateButton
          label={t('moderator.add')}
          onPress={() => navigation.navigate('CampaignForm')}
        />
      </ModeratorGate>
    </Screen>
  );
}
