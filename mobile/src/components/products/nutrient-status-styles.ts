import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';

import type { ColorName, Tone } from '@/constants/colors';
import type { NutrientStatus } from '@/lib/products/aafco-profiles';

interface NutrientStatusStyle {
  tone: Tone;
  icon: LucideIcon;
  barColor: ColorName;
}

export const NUTRIENT_STATUS_STYLES: Record<NutrientStatus, NutrientStatusStyle> = {
  meets: { tone: 'success', icon: Check, barColor: 'successFill' },
  below: { tone: 'danger', icon: ArrowDown, barColor: 'danger' },
  aboveMaximum: { tone: 'caution', icon: ArrowUp, barColor: 'accent' },
  noData: { tone: 'neutral', icon: Minus, barColor: 'divider' },
};
