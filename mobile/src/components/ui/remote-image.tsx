import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/hooks/create-styles';
import { getMediaUrl, getThumbnailUrl } from '@/lib/api/media-url';

import { Icon } from './icon';

const FADE_DURATION_MS = 160;

interface RemoteImageProps {
  /** A media URL as the API returns it, or a local file URI. */
  url: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
  resolution?: 'thumbnail' | 'large';
  contentFit?: 'cover' | 'contain';
  onLoad?: ImageProps['onLoad'];
  /** Shown when the image fails to load. */
  fallback?: ReactNode;
}

export function RemoteImage({
  url,
  style,
  resolution = 'thumbnail',
  contentFit = 'cover',
  onLoad,
  fallback,
}: RemoteImageProps) {
  const styles = useStyles();
  const [failedUris, setFailedUris] = useState<string[]>([]);
  useEffect(() => {
    if (failedUris.length === 0) return;
    return onlineManager.subscribe((isOnline) => isOnline && setFailedUris([]));
  }, [failedUris]);

  const thumbnailUri = getThumbnailUrl(url);
  // Offline, the large image may be missing from the disk cache while its thumbnail is there.
  const candidateUris = resolution === 'large' ? [getMediaUrl(url), thumbnailUri] : [thumbnailUri];
  const uri = candidateUris.find((candidateUri) => !failedUris.includes(candidateUri));

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          placeholder={uri === thumbnailUri ? undefined : { uri: thumbnailUri }}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          cachePolicy="memory-disk"
          recyclingKey={url}
          transition={FADE_DURATION_MS}
          onLoad={onLoad}
          onError={() => setFailedUris([...failedUris, uri])}
          style={styles.image}
        />
      ) : (
        (fallback ?? <Icon icon={ImageOff} color="textSecondary" />)
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.backgroundInset,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
