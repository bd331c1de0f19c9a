import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Illustration } from '@/components/ui/illustration';
import { RemoteImage } from '@/components/ui/remote-image';
import { RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { ProductSummary } from '@/lib/api/generated/types.gen';

import { CATEGORY_ILLUSTRATIONS } from './category-illustrations';

interface ProductImageProps {
  product: Pick<ProductSummary, 'imageUrls' | 'category'>;
  size: number;
  resolution?: 'thumbnail' | 'large';
  /** Overrides the rounded square of `size`. */
  style?: StyleProp<ViewStyle>;
}

/** The product's first photo, or its category's illustration when there is none. */
export function ProductImage({ product, size, resolution, style }: ProductImageProps) {
  const styles = useStyles();
  const [url] = product.imageUrls;
  const frameStyle = [styles.frame, { width: size, height: size }, style];
  const illustration = (
    <Illustration source={CATEGORY_ILLUSTRATIONS[product.category]} size={size / 2} isPlain />
  );
  if (!url) return <View style={frameStyle}>{illustration}</View>;
  return (
    <RemoteImage url={url} resolution={resolution} fallback={illustration} style={frameStyle} />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
}));
