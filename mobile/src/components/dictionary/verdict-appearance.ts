import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/constants/colors';
import type { FoodVerdict } from '@/lib/api/generated/types.gen';

export const VERDICT_APPEARANCE: Record<FoodVerdict, { tone: Tone; icon: LucideIcon }> = {
  safe: { tone: 'success', icon: Check },
  caution: { tone: 'caution', icon: TriangleAlert },
  dangerous: { tone: 'danger', icon: CircleX },
};
