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
            style={{ width, height }}
          >
            <PagerPhoto url={url} />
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

/** Fills the page, unless the photo is a portrait, which cropping would cut in half. */
function PagerPhoto({ url }: { url: string }) {
  const [isPortrait, setIsPortrait] = useState(false);
  return (
    <RemoteImage
      url={url}
      resolution="large"
      contentFit={isPortrait ? 'contain' : 'cover'}
      onLoad={({ source }) => setIsPortrait(source.height > source.width)}
      style={{ flex: 1 }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  dots: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.backdrop,
  },
}));
