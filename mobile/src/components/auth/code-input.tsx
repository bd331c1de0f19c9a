import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { InputFrame } from '@/components/ui/input-frame';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type Focusable, TextInput } from '@/components/ui/text-input';
import { CODE_LENGTH } from '@/lib/auth/sign-in-code';

const NO_BREAK_SPACE = '\u00a0';

interface CodeInputProps {
  ref: Ref<Focusable>;
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box per digit under a single transparent input, so that paste and autofill work. */
export function CodeInput({ ref, label, value, isInvalid, onChange }: CodeInputProps) {
  return (
    <View>
      <Row aria-hidden gap="sm">
        {[...value.padEnd(CODE_LENGTH, NO_BREAK_SPACE)].map((digit, index) => (
          <Column key={index} fill>
            <InputFrame isFocused={index === value.length} isInvalid={isInvalid}>
              <Column paddingVertical="md" align="center">
                <Text variant="headline">{digit}</Text>
              </Column>
            </InputFrame>
          </Column>
        ))}
      </Row>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
