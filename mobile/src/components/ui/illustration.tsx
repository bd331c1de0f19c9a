import { Image } from 'expo-image';

import { Circle } from './circle';

const IMAGE_TO_CIRCLE_RATIO = 0.62;

interface IllustrationProps {
  /** An image imported from `@lobehub/fluent-emoji-3d/assets/<code point>.webp`. */
  source: number;
  size?: number;
  /** Omits the cream circle. */
  isPlain?: boolean;
}

export function Illustration({ source, size = 52, isPlain }: IllustrationProps) {
  const imageSize = isPlain ? size : Math.round(size * IMAGE_TO_CIRCLE_RATIO);
  const image = (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={source}
      contentFit="contain"
      style={{ width: imageSize, height: imageSize }}
    />
  );
  return isPlain ? image : <Circle size={size}>{image}</Circle>;
}
