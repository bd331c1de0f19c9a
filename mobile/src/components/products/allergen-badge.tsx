import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/colors';
import type { AllergenStatus, ProductAllergen } from '@/lib/api/generated/types.gen';

/** `notListed` is gray, not green: a label cannot prove that an allergen is absent. */
export const ALLERGEN_TONES: Record<AllergenStatus, Tone> = {
  contains: 'danger',
  mayContain: 'caution',
  notListed: 'neutral',
  unknown: 'neutral',
};

/** Names the allergen of a `contains` or `mayContain` result. */
export function AllergenBadge({ warning: { allergen, status } }: { warning: ProductAllergen }) {
  const { t } = useTranslation(['products', 'pets']);
  const name = t(`pets:allergens.${allergen}`);
  const isCertain = status === 'contains';
  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`allergenStatuses.${status}`)} ${name.toLowerCase()}`}
    >
      <Badge
        tone={ALLERGEN_TONES[status]}
        icon={isCertain ? TriangleAlert : undefined}
        label={isCertain ? name : t('card.possibleAllergen', { name })}
      />
    </View>
  );
}
