import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';

import { Illustration } from '@/components/ui/illustration';
import { FOOD_ILLUSTRATIONS } from '@/constants/food-illustrations';

interface FoodIllustrationProps {
  /** A plate is shown for null, and for a key that this version of the app lacks. */
  illustrationKey: string | null;
  size?: number;
}

export function FoodIllustration({ illustrationKey, size }: FoodIllustrationProps) {
  return <Illustration source={FOOD_ILLUSTRATIONS[illustrationKey ?? ''] ?? plate} size={size} />;
}
