import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/lib/feedback/confirmation';

/**
 * Asks for confirmation before a screen with unsaved changes is closed by any means.
 * After a successful save, call `allowExit` and then navigate.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): { allowExit: () => void } {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isExitAllowed.current) {
      const isConfirmed = await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  function allowExit(): void {
    isExitAllowed.current = true;
  }

  return { allowExit };
}
