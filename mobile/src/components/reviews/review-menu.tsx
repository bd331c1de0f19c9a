import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ContentMenu } from '@/components/reports/content-menu';
import { SPACING } from '@/constants/spacing';
import type { ReviewDetail } from '@/lib/api/generated/types.gen';
import { useDeleteReview } from '@/lib/reviews/review-mutations';

export function ReviewMenu({ review }: { review: ReviewDetail }) {
  const navigation = useNavigation();
  const deleteReview = useDeleteReview();
  return (
    <View style={styles.menu}>
      <ContentMenu
        targetType="review"
        targetId={review.id}
        author={review.author}
        isHidden={review.status === 'hidden'}
        onEdit={() => navigation.navigate('ReviewForm', { productId: review.productId })}
        onDelete={() => deleteReview.mutate(review)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gutter, so that the icon aligns with the content's edge.
  menu: { marginRight: -SPACING.md },
});
