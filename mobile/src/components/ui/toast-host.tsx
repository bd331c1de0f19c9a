import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { GUTTER, RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** Keeps a toast above a pinned bottom bar, or the tab bar and a floating button. */
const BOTTOM_CONTROLS_CLEARANCE = 128;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage icon={CircleCheck} message={text1} />,
  error: ({ text1 }) => <ToastMessage icon={CircleAlert} message={text1} />,
};

/** Displays `showToast` and `showErrorToast` messages. Touches pass through to the screen. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    // The library's `avoidKeyboard` has no effect on Android.
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_CONTROLS_CLEARANCE}
        avoidKeyboard={false}
        swipeable={false}
      />
    </KeyboardStickyView>
  );
}

function ToastMessage({ icon, message }: { icon: LucideIcon; message: string | undefined }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Row gap="sm" paddingHorizontal="lg" paddingVertical="md" style={styles.toast}>
      <Icon icon={icon} size={18} color="textOnDark" />
      <Text variant="label" color="textOnDark" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    pointerEvents: 'none',
    marginHorizontal: GUTTER,
    borderRadius: RADIUS.card,
    backgroundColor: colors.backgroundAlert,
  },
  message: { flexShrink: 1 },
}));
