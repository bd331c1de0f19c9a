import {
  Fragment,
  type ReactNode,
  type Ref,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { ScrollView, TextInput } from 'react-native';
import { create } from 'zustand';

// The library's own mock renders a modal's children even while it is dismissed.

const useContentByModalId = create<Record<string, ReactNode>>(() => ({}));

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export function useBottomSheetScrollableCreator(): undefined {
  return undefined;
}

/** Renders modal content outside its screen, as the library's portal does. */
export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  const contentByModalId = useContentByModalId();
  return (
    <>
      {children}
      {Object.entries(contentByModalId).map(([modalId, content]) => (
        <Fragment key={modalId}>{content}</Fragment>
      ))}
    </>
  );
}

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
  onDismiss?: () => void;
}

export function BottomSheetModal({ ref, children, onDismiss }: BottomSheetModalProps) {
  const modalId = useId();
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  useLayoutEffect(() => {
    if (!isPresented) return;
    useContentByModalId.setState({ [modalId]: children });
    return () => useContentByModalId.setState({ [modalId]: null });
  }, [modalId, isPresented, children]);
  return null;
}
