import sparklingHeartImage from '@lobehub/fluent-emoji-3d/assets/1f496.webp';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { DonationResult } from '@/lib/api/generated/types.gen';

import { CampaignProgress } from './campaign-progress';

interface ThankYouStepProps {
  result: DonationResult;
  onDone: () => void;
}

export function ThankYouStep({ result: { amount, campaign }, onDone }: ThankYouStepProps) {
  const { t } = useTranslation(['donations', 'common']);
  return (
    <>
      <Column align="center" gap="sm" accessible aria-live="polite">
        <Animated.View entering={ZoomIn}>
          <Illustration source={sparklingHeartImage} size={104} />
        </Animated.View>
        <Text variant="headline">{t('thanks.heading')}</Text>
        <Text color="textSecondary" align="center">
          {t('thanks.message', { amount, shelterName: campaign.shelterName })}
        </Text>
      </Column>
      <Card>
        <Text variant="row">{campaign.title}</Text>
        <CampaignProgress campaign={campaign} />
      </Card>
      <Button label={t('common:actions.done')} onPress={onDone} />
    </>
  );
}
