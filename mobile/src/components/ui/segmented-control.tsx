import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import type { SingleChoiceProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

/** A single choice among two or three short options of equal width. Large text stacks them. */
export function SegmentedControl<const Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" style={[styles.track, !hasLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !hasLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    borderRadius: RADIUS.control,
    backgroundColor: colors.backgroundInset,
  },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  segment: { justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.control },
  selected: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
}));
