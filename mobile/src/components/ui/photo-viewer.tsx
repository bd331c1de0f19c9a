import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { MIN_HEIGHT, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { RemoteImage } from './remote-image';
import { Text } from './text';

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos with pinch and double-tap zoom. Mount it only while it is open. */
export function PhotoViewer({ urls, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <Modal
      aria-label={t('photos.viewer')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        <Gallery
          data={urls}
          initialIndex={initialIndex}
          onIndexChange={setCurrentIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
          renderItem={(url) => (
            <RemoteImage
              url={url}
              resolution="large"
              contentFit="contain"
              style={[styles.photo, { width, height }]}
            />
          )}
        />
        <Row style={[styles.toolbar, { paddingTop: insets.top }]}>
          <IconButton icon={X} label={t('close')} color="textOnDark" onPress={onClose} />
          <Text variant="label" color="textOnDark" align="center" fill>
            {t('photos.position', { number: currentIndex + 1, total: urls.length })}
          </Text>
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.photoViewerBackground },
  photo: { backgroundColor: colors.photoViewerBackground },
  toolbar: {
    position: 'absolute',
    width: '100%',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xs + MIN_HEIGHT.touchTarget,
    backgroundColor: colors.backdrop,
  },
}));
