import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';

import { PhotoViewer } from './photo-viewer';
import { RemoteImage } from './remote-image';
import { Touchable } from './touchable';

const MAX_THUMBNAIL_TILE_SIZE = 160;

/** A scrolling row of square photos, or nothing when `urls` is empty. A tap opens the viewer. */
export function PhotoStrip({ urls, size = 96 }: { urls: string[]; size?: number }) {
  const { t } = useTranslation('ui');
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: SPACING.sm }}
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t('photos.open', { number: index + 1, total: urls.length })}
            onPress={() => setViewerIndex(index)}
          >
            <RemoteImage
              url={url}
              resolution={size > MAX_THUMBNAIL_TILE_SIZE ? 'large' : 'thumbnail'}
              style={{ width: size, height: size, borderRadius: RADIUS.control }}
            />
          </Touchable>
        ))}
      </ScrollView>
      {viewerIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}
