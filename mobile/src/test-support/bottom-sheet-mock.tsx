import { Fragment, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

// The library's own mock renders a modal's children even while it is dismissed.

export const BottomSheetModalProvider = Fragment;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export function useBottomSheetScrollableCreator(): undefined {
  return undefined;
}

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
  onDismiss?: () => void;
}

export function BottomSheetModal({ ref, children, onDismiss }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}
