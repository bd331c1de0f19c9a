import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import { ChipGroup, type ChipGroupProps } from './chip-group';
import { type BaseFieldProps, Field } from './field';

interface ChipFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends BaseFieldProps<Values, Name, Output> {
  options: ChipGroupProps<FieldPathValue<Values, Name>>['options'];
}

/** A form field for a single choice among a few short options. */
export function ChipField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  options,
  ...fieldProps
}: ChipFieldProps<Values, Name, Output>) {
  return (
    <Field {...fieldProps}>
      {({ value, onChange }) => (
        <ChipGroup wrap options={options} value={value} onChange={onChange} />
      )}
    </Field>
  );
}
