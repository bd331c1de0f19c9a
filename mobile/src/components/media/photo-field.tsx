import Camera from 'lucide-react-native/icons/camera';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type BaseFieldProps, Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useTheme } from '@/hooks/use-theme';

import { PhotoTile, TILE_SHAPE } from './photo-tile';
import { UploadFailureNotice } from './upload-failure-notice';
import { usePhotoPicker } from './use-photo-picker';

/** A field for a `string[]` of photos. Pass its value to `uploadPhotos` to get the media URLs. */
export function PhotoField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  maxCount,
  ...fieldProps
}: BaseFieldProps<Values, Name, Output> & { maxCount: number }) {
  const photos: string[] = useWatch({ control: fieldProps.control, name: fieldProps.name });
  return (
    <Field {...fieldProps} note={`${photos.length}/${maxCount}`}>
      {({ value, onChange }) => (
        <PhotoGrid
          photos={photos}
          maxCount={maxCount}
          onChange={(newPhotos) => onChange(newPhotos as typeof value)}
        />
      )}
    </Field>
  );
}

interface PhotoGridProps {
  photos: string[];
  maxCount: number;
  onChange: (photos: string[]) => void;
}

function PhotoGrid({ photos, maxCount, onChange }: PhotoGridProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const { pickerElement, isPicking, openPicker } = usePhotoPicker({
    maxCount: maxCount - photos.length,
    onPicked: (pickedPhotos) => onChange([...photos, ...pickedPhotos]),
  });
  return (
    <Column gap="sm">
      {/* A photo removed during a pick would return with the result, so the tiles are inert. */}
      <Row wrap gap="sm" style={isPicking && styles.inert}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo}
            photo={photo}
            index={index}
            onRemove={() => onChange(photos.filter((otherPhoto) => otherPhoto !== photo))}
          />
        ))}
        {photos.length < maxCount && (
          <Touchable isDisabled={isPicking} onPress={openPicker} style={styles.addTile}>
            {isPicking ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon icon={Camera} size={24} color="textSecondary" />
            )}
            <Text variant="caption" color="textSecondary" align="center">
              {t('addPhoto')}
            </Text>
          </Touchable>
        )}
      </Row>
      <UploadFailureNotice photos={photos} />
      {pickerElement}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  inert: { pointerEvents: 'none' },
  addTile: {
    ...TILE_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
