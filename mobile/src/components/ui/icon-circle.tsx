import type { LucideIcon } from 'lucide-react-native';

import { type Tone, TONES } from '@/constants/colors';

import { Circle } from './circle';
import { Icon } from './icon';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ icon, size = 40, tone = 'primary' }: IconCircleProps) {
  return (
    <Circle size={size} color={TONES[tone].background}>
      <Icon icon={icon} size={Math.round(size * 0.47)} color={TONES[tone].foreground} />
    </Circle>
  );
}
