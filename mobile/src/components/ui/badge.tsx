import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  /** `outline` is for plain attributes; the other tones are for statuses. */
  tone?: Tone | 'outline';
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOutline = tone === 'outline';
  const { foreground, background } = TONES[isOutline ? 'neutral' : tone];
  return (
    <View style={styles.container}>
      <View
        style={[styles.pill, isOutline ? styles.outline : { backgroundColor: colors[background] }]}
      >
        {icon && <Icon icon={icon} size={13} color={foreground} />}
        <Text
          variant="caption"
          weight={isOutline ? 'regular' : 'semibold'}
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The row container keeps the pill at its content width inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 22,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.card,
  },
  outline: { borderWidth: BORDER_WIDTH, borderColor: colors.chipBorder },
  label: { flexShrink: 1 },
}));
