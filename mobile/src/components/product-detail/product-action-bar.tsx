import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { WriteReviewButton } from '@/components/reviews/write-review-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import { addToComparison } from '@/lib/products/compare-store';

export function ProductActionBar({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();

  function compareProduct(): void {
    const { hasReplacedOldest } = addToComparison(product.id);
    if (hasReplacedOldest) showToast(t('compare.replacedOldest'));
    navigation.navigate('Compare', undefined, { pop: true });
  }

  const compareProps = { icon: Scale, label: t('compare.title'), onPress: compareProduct };
  const compareButton = hasLargeText ? (
    <IconButton {...compareProps} size={32} />
  ) : (
    <Button {...compareProps} variant="secondary" />
  );

  return (
    <BottomBar>
      <Row gap="sm" align="flex-start">
        {product.nutrition && compareButton}
        <WriteReviewButton product={product} />
      </Row>
    </BottomBar>
  );
}
