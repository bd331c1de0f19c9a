import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { RemoteImage } from '@/components/ui/remote-image';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { ProductFieldProps } from '@/lib/product-form/product-form-schema';

/** Selects which of the member's `photoUrls` are added to the product. */
export function AdoptedPhotosField({
  control,
  photoUrls,
}: ProductFieldProps & { photoUrls: string[] }) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'decision' });
  const styles = useStyles();
  return (
    <Field control={control} name="photoUrls" label={t('adoptPhotos')} hint={t('adoptPhotosHint')}>
      {({ value: selectedUrls, onChange }) => (
        <Row wrap gap="sm">
          {photoUrls.map((url, index) => {
            const isSelected = selectedUrls.includes(url);
            const otherUrls = selectedUrls.filter((selectedUrl) => selectedUrl !== url);
            return (
              <Touchable
                key={url}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={t('adoptPhoto', { number: index + 1 })}
                onPress={() => onChange(isSelected ? otherUrls : [...otherUrls, url])}
              >
                <RemoteImage url={url} style={styles.photo} />
                <View style={[styles.mark, isSelected && styles.selectedMark]}>
                  {isSelected && <Icon icon={Check} size={14} color="textOnPrimary" />}
                </View>
              </Touchable>
            );
          })}
        </Row>
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { width: 72, height: 72, borderRadius: RADIUS.control },
  mark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
