import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type Ref, use, useImperativeHandle, useRef } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { TYPOGRAPHY } from '@/constants/typography';
import { createStyles } from '@/hooks/create-styles';
import { useTheme } from '@/hooks/use-theme';

import { IsInsideSheetContext } from './sheet';

export interface Focusable {
  focus: () => void;
}

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<Focusable>;
}

/** A themed input with no frame. Inside a `Sheet`, it moves the sheet above the keyboard. */
export function TextInput({ ref, style, ...inputProps }: TextInputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : NativeTextInput;
  const inputRef = useRef<Focusable>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));
  return (
    <Input
      ref={(input: Focusable | null | undefined) => {
        inputRef.current = input ?? null;
      }}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // No `lineHeight`: iOS misaligns the text of a single-line input that has one.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
