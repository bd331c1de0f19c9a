import { useRef, useState } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MIN_HEIGHT, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { countCharacters } from '@/lib/text/count-characters';
import { formatNumber } from '@/lib/text/format-number';

import { type BaseFieldProps, Field } from './field';
import { InputFrame } from './input-frame';
import { Row } from './layout';
import { Text } from './text';
import { type Focusable, TextInput, type TextInputProps } from './text-input';

interface TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output>
  extends
    BaseFieldProps<Values, Name, Output>,
    Omit<TextInputProps, 'ref' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shows a counter. The schema enforces the limit, so pasted text is never truncated. */
  characterLimit?: number;
  /** Shown before the counter, such as "Draft saved". */
  note?: string;
  /** A unit at the right end of the input, such as "kg". */
  suffix?: string;
}

/** A text input for a string value. `returnKeyType="next"` moves the focus to the next input. */
export function TextField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
  hint,
  characterLimit,
  note,
  suffix,
  style,
  ...inputProps
}: TextFieldProps<Values, Name, Output>) {
  const inputRef = useRef<Focusable>(null);
  const [isFocused, setIsFocused] = useState(false);
  const text: string = useWatch({ control, name }) ?? '';
  const counter =
    characterLimit && `${formatNumber(countCharacters(text))}/${formatNumber(characterLimit)}`;
  const labelNote = [note, counter].filter(Boolean).join(' · ');

  return (
    <Field
      control={control}
      name={name}
      label={label}
      hint={hint}
      note={labelNote}
      inputRef={inputRef}
    >
      {({ value, onChange, onBlur, isInvalid }) => (
        <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
          <Row>
            <TextInput
              ref={inputRef}
              aria-label={label}
              value={value}
              onChangeText={(newText) => onChange(newText as typeof value)}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onBlur();
              }}
              {...(inputProps.returnKeyType === 'next' && NEXT_INPUT_PROPS)}
              {...inputProps}
              style={[styles.input, inputProps.multiline && styles.multiline, style]}
            />
            {suffix ? (
              <Text color="textTertiary" style={styles.suffix}>
                {suffix}
              </Text>
            ) : null}
          </Row>
        </InputFrame>
      )}
    </Field>
  );
}

const NEXT_INPUT_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: MIN_HEIGHT.control, paddingHorizontal: SPACING.md },
  multiline: {
    minHeight: 132,
    paddingVertical: SPACING.md,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: SPACING.md },
});
