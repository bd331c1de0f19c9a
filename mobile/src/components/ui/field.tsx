import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Row } from './layout';
import { Text } from './text';
import type { Focusable } from './text-input';

/** Provided by `Form`: scrolls the given field into view. */
export const ScrollToFieldContext = createContext<((fieldView: View) => void) | null>(null);

export interface BaseFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label?: string;
  hint?: string;
}

interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  isInvalid: boolean;
}

interface FieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends BaseFieldProps<Values, Name, Output> {
  /** Small text at the right of the label, such as a counter. */
  note?: string;
  /** Centers the error below a centered control. */
  errorAlign?: 'center';
  /** The input that takes the focus when this is the first invalid field. */
  inputRef?: RefObject<Focusable | null>;
  children: (state: FieldState<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds any control to react-hook-form, and draws its label and its hint or error. */
export function Field<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
  hint,
  note,
  errorAlign,
  inputRef,
  children,
}: FieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerFocusTarget, value, onChange, onBlur } = field;
  const errorMessage = fieldState.error?.message;
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);

  // react-hook-form calls `focus` on the first invalid field after a failed validation.
  useImperativeHandle(registerFocusTarget, () => ({
    focus: () => {
      if (viewRef.current) scrollToField?.(viewRef.current);
      if (inputRef) inputRef.current?.focus();
      else Keyboard.dismiss();
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={{ gap: SPACING.xs + SPACING.xxs }}>
      {label ? (
        <Row wrap justify="space-between" style={{ columnGap: SPACING.sm }}>
          <Text variant="label">{label}</Text>
          {note ? (
            <Text variant="caption" color="textTertiary">
              {note}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children({ value, onChange, onBlur, isInvalid: fieldState.invalid })}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="hint" color="danger" align={errorAlign}>
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="hint" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
