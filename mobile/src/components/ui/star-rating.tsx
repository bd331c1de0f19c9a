import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { useTheme } from '@/hooks/use-theme';

import { Row } from './layout';
import { Touchable } from './touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function StarIcon({ size, isFilled = true }: { size: number; isFilled?: boolean }) {
  const { colors } = useTheme();
  return (
    <Star
      size={size}
      strokeWidth={1.4}
      color={isFilled ? colors.starOutline : colors.inputBorder}
      fill={isFilled ? colors.star : 'none'}
    />
  );
}

/** Five read-only stars, rounded to the nearest whole star. */
export function StarRating({ rating, size = 16 }: { rating: number; size?: number }) {
  const { t } = useTranslation('ui');
  return (
    <Row accessible role="img" aria-label={t('rating.summary', { rating })}>
      {STAR_VALUES.map((starValue) => (
        <StarIcon key={starValue} size={size} isFilled={starValue <= Math.round(rating)} />
      ))}
    </Row>
  );
}

interface StarRatingInputProps {
  /** 1 to 5, or 0 before a choice. */
  value: number;
  onChange: (value: number) => void;
}

export function StarRatingInput({ value, onChange }: StarRatingInputProps) {
  const { t } = useTranslation('ui');
  return (
    <Row role="radiogroup" aria-label={t('rating.label')} justify="center" gap="xxs">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-checked={starValue === value}
          aria-label={t('rating.stars', { count: starValue })}
          onPress={() => {
            playSelectionHaptic();
            onChange(starValue);
          }}
          style={styles.starButton}
        >
          <StarIcon size={40} isFilled={starValue <= value} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  starButton: { alignItems: 'center', justifyContent: 'center' },
});
