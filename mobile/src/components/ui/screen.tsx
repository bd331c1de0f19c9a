import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/hooks/create-styles';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { OfflineBanner } from './offline-banner';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Uses the gray background, for screens made of cards. */
  isGrouped?: boolean;
  /** Shrinks the body above the keyboard, for a pinned input. `Form` does not need it. */
  avoidsKeyboard?: boolean;
}

/** The root of every screen: safe-area insets, header and offline banner. */
export function Screen({ header, children, isGrouped, avoidsKeyboard }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const body = (
    <View style={[styles.body, isGrouped && styles.grouped, { paddingBottom: bottomInset }]}>
      {children}
    </View>
  );
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      <OfflineBanner />
      {avoidsKeyboard ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.body}
        >
          {body}
        </KeyboardAvoidingView>
      ) : (
        body
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  grouped: { backgroundColor: colors.backgroundGrouped },
}));
