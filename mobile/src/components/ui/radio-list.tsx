import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

import type { SingleChoiceProps } from './option';
import { RowLabel } from './row-label';
import { TouchableRow } from './touchable-row';

export type RadioListProps<Value> = SingleChoiceProps<Value, { description?: string }>;

export function RadioList<const Value>({ options, value, onChange }: RadioListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]} />
            <RowLabel label={option.label} description={option.description} />
          </TouchableRow>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  selectedRing: { borderWidth: 7, borderColor: colors.primary },
}));
