import { View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

/** `line` separates rows; `band` separates the sections of a long screen. */
export function Divider({ variant = 'line' }: { variant?: 'line' | 'band' }) {
  const styles = useStyles();
  return <View style={styles[variant]} />;
}

const useStyles = createStyles((colors) => ({
  line: { height: BORDER_WIDTH, backgroundColor: colors.divider },
  band: { height: SPACING.sm, backgroundColor: colors.backgroundInset },
}));
