import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { MIN_HEIGHT, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { createStyles } from '@/hooks/create-styles';
import { useTheme } from '@/hooks/use-theme';

import { type BaseFieldProps, Field } from './field';
import { InputFrame } from './input-frame';
import type { Option } from './option';
import { SelectButton } from './select-button';

const NO_SELECTION = '';

interface PickerFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends BaseFieldProps<Values, Name, Output> {
  label: string;
  placeholder: string;
  options: readonly Option<FieldPathValue<Values, Name>>[];
}

/** A form field that uses the platform's picker. */
export function PickerField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  placeholder,
  options,
  ...fieldProps
}: PickerFieldProps<Values, Name, Output>) {
  return (
    <Field {...fieldProps}>
      {(fieldState) => (
        <PlatformPicker
          {...fieldState}
          label={fieldProps.label}
          placeholder={placeholder}
          options={options}
        />
      )}
    </Field>
  );
}

interface PlatformPickerProps<Value> {
  label: string;
  placeholder: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isInvalid: boolean;
}

function PlatformPicker<Value>({
  label,
  placeholder,
  options,
  value,
  onChange,
  isInvalid,
}: PlatformPickerProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  // The iOS picker is a tall wheel with no collapsed form, so a button expands it.
  const isWheel = Platform.OS === 'ios';

  function selectOption(itemValue: string): void {
    const option = options.find((candidate) => String(candidate.value) === itemValue);
    if (option) onChange(option.value);
  }

  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={selectedOption ? String(value) : NO_SELECTION}
      onValueChange={selectOption}
      dropdownIconColor={colors.textSecondary}
      itemStyle={styles.wheelItem}
      style={
        isWheel ? undefined : [styles.item, styles.dropdown, !selectedOption && styles.placeholder]
      }
    >
      <Picker.Item
        label={placeholder}
        value={NO_SELECTION}
        enabled={false}
        color={colors.textTertiary}
        style={styles.item}
      />
      {options.map((option) => (
        <Picker.Item
          key={option.label}
          label={option.label}
          value={String(option.value)}
          style={styles.item}
        />
      ))}
    </Picker>
  );

  if (!isWheel) return <InputFrame isInvalid={isInvalid}>{picker}</InputFrame>;
  return (
    <>
      <SelectButton
        label={label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        isInvalid={isInvalid}
        onPress={() => setIsWheelVisible(!isWheelVisible)}
      />
      {isWheelVisible && picker}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  dropdown: { minHeight: MIN_HEIGHT.control, marginHorizontal: SPACING.sm, borderWidth: 0 },
  item: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.textPrimary,
    backgroundColor: colors.background,
  },
  placeholder: { color: colors.textTertiary },
  wheelItem: { color: colors.textPrimary },
}));
