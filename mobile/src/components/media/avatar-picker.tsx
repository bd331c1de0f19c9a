import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Circle } from '@/components/ui/circle';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useTheme } from '@/hooks/use-theme';
import { getPreviewUri } from '@/lib/media/local-photos';
import { useUpload } from '@/lib/media/upload-store';

import { UploadFailureNotice } from './upload-failure-notice';
import { usePhotoPicker } from './use-photo-picker';

interface AvatarPickerProps {
  name: string;
  illustration?: number;
  /** Pass it to `uploadPhoto` to get the media URL. */
  photo: string | null;
  onChange: (photo: string | null) => void;
}

/** The single-photo form of the photo field: an avatar with a camera badge. */
export function AvatarPicker({ name, illustration, photo, onChange }: AvatarPickerProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const isUploading = useUpload(photo)?.status === 'uploading';
  const { pickerElement, isPicking, openPicker } = usePhotoPicker({
    maxCount: 1,
    onPicked: ([pickedPhoto = null]) => onChange(pickedPhoto),
    extraActions: photo
      ? [{ label: t('remove'), icon: Trash, isDestructive: true, onPress: () => onChange(null) }]
      : [],
  });
  return (
    <Column gap="md">
      <Touchable
        aria-label={t(photo ? 'changePhoto' : 'addPhoto')}
        isDisabled={isPicking}
        onPress={openPicker}
        style={styles.button}
      >
        <Avatar
          name={name}
          illustration={illustration}
          photoUrl={photo && getPreviewUri(photo)}
          size={96}
        />
        <View style={styles.badge}>
          <Circle size={30} color="primary">
            {isPicking || isUploading ? (
              <ActivityIndicator color={colors.textOnPrimary} />
            ) : (
              <Icon icon={Camera} size={16} color="textOnPrimary" />
            )}
          </Circle>
        </View>
      </Touchable>
      {photo ? <UploadFailureNotice photos={[photo]} /> : null}
      {pickerElement}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -SPACING.xxs,
    bottom: -SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
}));
