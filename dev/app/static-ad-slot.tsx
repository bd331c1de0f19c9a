import guideDogImage from '@lobehub/fluent-emoji-3d/assets/1f9ae.webp';

import { AdBanner } from '@/components/ads/ad-banner';

export function StaticAdSlot() {
  return (
    <AdBanner
      illustration={guideDogImage}
      title="Trailtail harnesses"
      message="Made for long, muddy walks"
    />
  );
}
