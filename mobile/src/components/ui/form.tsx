import { type ReactNode, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { GUTTER, SPACING } from '@/constants/spacing';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { BottomBar } from './bottom-bar';
import { ScrollToFieldContext } from './field';
import { SubmitButton, type SubmitButtonProps } from './submit-button';

interface FormProps<Values extends FieldValues, Output> extends SubmitButtonProps<Values, Output> {
  children: ReactNode;
  /** Shown below the submit button, such as "Skip". */
  secondaryAction?: ReactNode;
}

/** The body of a form screen: scrolling fields, and a submit button pinned above the keyboard. */
export function Form<Values extends FieldValues, Output>({
  children,
  secondaryAction,
  ...submitButtonProps
}: FormProps<Values, Output>) {
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [barHeight, setBarHeight] = useState(0);

  function scrollToField(fieldView: View): void {
    if (!contentRef.current) return;
    fieldView.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(top - GUTTER, 0) });
    });
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={barHeight + SPACING.xxl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>
          <SubmitButton {...submitButtonProps} />
          {secondaryAction}
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg + SPACING.xs, padding: GUTTER, paddingBottom: SPACING.xl },
});
