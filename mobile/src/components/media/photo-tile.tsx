import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Circle } from '@/components/ui/circle';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { getPreviewUri } from '@/lib/media/local-photos';
import { startUpload } from '@/lib/media/upload-photos';
import { useUpload } from '@/lib/media/upload-store';

export const TILE_SHAPE = { width: 96, height: 96, borderRadius: RADIUS.card };

interface PhotoTileProps {
  photo: string;
  index: number;
  onRemove: () => void;
}

export function PhotoTile({ photo, index, onRemove }: PhotoTileProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const upload = useUpload(photo);
  const number = index + 1;
  return (
    <View>
      <RemoteImage url={getPreviewUri(photo)} style={TILE_SHAPE} />
      {upload?.status === 'uploading' && (
        <View style={styles.overlay}>
          <ProgressBar
            progress={upload.progress}
            label={t('uploading', { number })}
            height={4}
            color="heroAccent"
            trackColor="heroTrack"
          />
        </View>
      )}
      {upload?.status === 'failed' && (
        <Touchable
          aria-label={t('retryPhoto', { number })}
          onPress={() => startUpload(photo)}
          style={[styles.overlay, styles.retry]}
        >
          <Icon icon={RotateCw} color="textOnDark" />
          <Text variant="caption" weight="semibold" color="textOnDark">
            {t('retry')}
          </Text>
        </Touchable>
      )}
      <Touchable aria-label={t('removePhoto', { number })} onPress={onRemove} style={styles.remove}>
        <Circle size={24} color="backdrop">
          <Icon icon={X} size={14} color="textOnDark" />
        </Circle>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    ...TILE_SHAPE,
    position: 'absolute',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    backgroundColor: colors.backdrop,
  },
  retry: { alignItems: 'center', gap: SPACING.xs },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: SPACING.xs,
  },
}));
