import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

import { Circle } from './circle';
import { Row } from './layout';
import { PhotoViewer } from './photo-viewer';
import { RemoteImage } from './remote-image';
import { Touchable } from './touchable';

const BLUR_RADIUS = 12;

interface PhotoPagerProps {
  urls: string[];
  height: number;
}

/** Swipeable photos as wide as the screen. A tap opens the zoomable viewer. */
export function PhotoPager({ urls, height }: PhotoPagerProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t('photos.open', { number: index + 1, total: urls.length })}
            onPress={() => setViewerIndex(index)}
            style={[styles.page, { width, height }]}
          >
            {/* A blurred copy fills the margins, so that a photo of any shape is shown whole. */}
            <RemoteImage
              url={url}
              blurRadius={BLUR_RADIUS}
              fallback={false}
              style={styles.blurredCopy}
            />
            <RemoteImage url={url} resolution="large" contentFit="contain" style={styles.photo} />
          </Touchable>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <Row gap="xs" padding="xs" style={styles.dots}>
          {urls.map((url, index) => (
            <Circle key={url} size={6} color={index === pageIndex ? 'textOnDark' : 'inputBorder'} />
          ))}
        </Row>
      )}
      {viewerIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { overflow: 'hidden' },
  blurredCopy: { position: 'absolute', inset: -2 * BLUR_RADIUS },
  photo: { flex: 1, backgroundColor: 'transparent' },
  dots: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.backdrop,
  },
}));
