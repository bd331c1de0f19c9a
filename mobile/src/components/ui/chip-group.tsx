import { Chip, type ChipContent } from './chip';
import { ChipRow } from './chip-row';
import type { SingleChoiceProps } from './option';

export interface ChipGroupProps<Value> extends SingleChoiceProps<Value, ChipContent> {
  wrap?: boolean;
}

/** A single choice among chips. */
export function ChipGroup<const Value>({ options, value, onChange, wrap }: ChipGroupProps<Value>) {
  return (
    <ChipRow wrap={wrap}>
      {options.map(({ value: optionValue, ...chipContent }) => (
        <Chip
          key={String(optionValue)}
          {...chipContent}
          selectionRole="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ChipRow>
  );
}
