import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Illustration } from '@/components/ui/illustration';
import { RemoteImage } from '@/components/ui/remote-image';
import { RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { ProductSummary } from '@/lib/api/generated/types.gen';

import { CATEGORY_ILLUSTRATIONS } from './category-illustrations';
import { FoodPackIllustration } from './food-pack-illustration';

/** The product of a catalogue request has no food form or species yet. */
export type PicturedProduct = Pick<ProductSummary, 'imageUrls' | 'category'> &
  Partial<Pick<ProductSummary, 'foodForm' | 'species'>>;

interface ProductImageProps {
  product: PicturedProduct;
  size: number;
  resolution?: 'thumbnail' | 'large';
  /** Overrides the rounded square of `size`. */
  style?: StyleProp<ViewStyle>;
}

/** The product's first photo, or else an illustration of its food form or category. */
export function ProductImage({ product, size, resolution, style }: ProductImageProps) {
  const styles = useStyles();
  const [url] = product.imageUrls;
  const frameStyle = [styles.frame, { width: size, height: size }, style];
  const illustration =
    product.category === 'food' ? (
      <FoodPackIllustration
        foodForm={product.foodForm ?? 'unknown'}
        species={product.species ?? 'both'}
        size={size * 0.7}
      />
    ) : (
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
