import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { registerOpenSheet } from './sheet-host';
import { Text } from './text';

const ANIMATION_CONFIG = { duration: 240 };
const TALL_SNAP_POINTS = ['100%'];

export const IsInsideSheetContext = createContext(false);

export interface SheetControlProps {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  children: ReactNode;
  /** Fills the screen and adds no padding or scrolling, for a `SheetQueryList`. */
  isTall?: boolean;
}

/** A bottom sheet. It is hidden while another screen, such as Sign-in, covers its own. */
export function Sheet({ isVisible, onClose, title, children, isTall = false }: SheetProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isOpen = useIsFocused() && isVisible;
  const modalRef = useRef<BottomSheetModal>(null);
  const contentRef = useRef<View>(null);
  const isPresented = useRef(false);

  // A layout effect dismisses before the portal updates, so the content stays during the exit.
  useLayoutEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    // The content mounts a frame after `present`, and an earlier `dismiss` blocks every later
    // `present`. In that case `handleChange` dismisses the modal.
    if (isOpen) modalRef.current?.present();
    else if (contentRef.current) modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function handleChange(index: number): void {
    if (index >= 0 && !isPresented.current) modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  const content = (
    <View
      ref={contentRef}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[isTall && styles.tall, { paddingBottom: insets.bottom }]}
    >
      <Row style={styles.header}>
        <Text role="heading" variant="section" fill>
          {title}
        </Text>
        <IconButton icon={X} size={20} color="textSecondary" label={t('close')} onPress={onClose} />
      </Row>
      {/* The portal renders outside the screen, so the screen's navigation is provided again. */}
      <NavigationContext value={navigation}>
        <IsInsideSheetContext value>
          {isTall ? (
            children
          ) : (
            <Column gap="lg" style={styles.body}>
              {children}
            </Column>
          )}
        </IsInsideSheetContext>
      </NavigationContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleChange}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + SPACING.xl}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      // Screen readers use the Close button.
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <Column align="center" paddingVertical="sm">
      <View style={styles.handle} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.section,
    borderTopRightRadius: RADIUS.section,
    backgroundColor: colors.background,
  },
  handle: { width: 36, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.chipBorder },
  tall: { flex: 1 },
  header: { paddingLeft: GUTTER, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  body: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
}));
