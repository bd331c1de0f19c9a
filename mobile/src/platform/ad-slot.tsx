import houseImage from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/ads/ad-banner';

/** A placeholder that contacts no ad network. To serve real ads, render the network's view here. */
export function AdSlot() {
  const { t } = useTranslation('home');
  return <AdBanner illustration={houseImage} title={t('ad.title')} message={t('ad.message')} />;
}
