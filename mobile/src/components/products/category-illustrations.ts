import pillImage from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import packageImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import cannedFoodImage from '@lobehub/fluent-emoji-3d/assets/1f96b.webp';
import boneImage from '@lobehub/fluent-emoji-3d/assets/1f9b4.webp';
import lotionBottleImage from '@lobehub/fluent-emoji-3d/assets/1f9f4.webp';
import teddyBearImage from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';

import type { ProductCategory } from '@/lib/api/generated/types.gen';

export const CATEGORY_ILLUSTRATIONS: Record<ProductCategory, number> = {
  food: cannedFoodImage,
  snack: boneImage,
  supplement: pillImage,
  grooming: lotionBottleImage,
  toy: teddyBearImage,
  other: packageImage,
};
