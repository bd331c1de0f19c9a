import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/ui/link-card';
import { usePointSummary } from '@/lib/points/point-queries';

export function PointsLinkCard() {
  const { t } = useTranslation('points');
  const navigation = useNavigation();
  const balance = usePointSummary().data?.balance ?? 0;
  return (
    <LinkCard
      illustration={coinImage}
      title={balance > 0 ? t('link.balanceTitle', { balance }) : t('link.title')}
      message={t('link.message')}
      onPress={() => navigation.navigate('Points')}
    />
  );
}
