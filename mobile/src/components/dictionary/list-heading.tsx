import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { GUTTER, SPACING } from '@/constants/spacing';

export function ListHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
