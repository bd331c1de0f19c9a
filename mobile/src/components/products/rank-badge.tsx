import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

/** A position in a ranking, drawn over the top left corner of its parent. */
export function RankBadge({ rank }: { rank: number }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="caption" weight="bold" color="textOnDark" align="center">
        {rank}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    minWidth: 24,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.hero,
  },
}));
