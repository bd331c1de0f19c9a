import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { resolveConfirmation, useConfirmationStore } from '@/lib/feedback/confirmation';

import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

/** Displays the pending `requestConfirmation` call. `UiProvider` mounts the only instance. */
export function ConfirmDialog() {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { options, resolve } = useConfirmationStore();
  if (!options) return null;
  return (
    <Modal
      aria-label={options.title}
      visible={resolve !== null}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => resolveConfirmation(false)}
    >
      <View style={styles.backdrop}>
        <View testID="confirm-dialog" style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <Text role="heading" variant="section">
              {options.title}
            </Text>
            <Text color="textSecondary">{options.message}</Text>
          </ScrollView>
          <Row gap="sm" wrap>
            <View style={styles.action}>
              <Button
                variant="secondary"
                label={options.cancelLabel ?? t('cancel')}
                onPress={() => resolveConfirmation(false)}
              />
            </View>
            <View style={styles.action}>
              <Button
                variant={options.isDestructive ? 'danger' : 'primary'}
                label={options.confirmLabel}
                onPress={() => resolveConfirmation(true)}
              />
            </View>
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    gap: SPACING.xl,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.section,
    backgroundColor: colors.background,
  },
  text: { gap: SPACING.sm },
  // Buttons share a line while their labels fit, and stack otherwise.
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
