import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { runWriteAction } from '@/lib/auth/write-action';

/** A button that starts a write. It is disabled offline, and signs a guest in before `onPress`. */
export function WriteButton({
  onPress,
  isDisabled,
  fill,
  ...buttonProps
}: ComponentProps<typeof Button>) {
  const { t } = useTranslation('errors');
  const isOnline = useIsOnline();
  return (
    <Column gap="xs" fill={fill}>
      <Button
        {...buttonProps}
        isDisabled={isDisabled || !isOnline}
        onPress={() => runWriteAction(onPress)}
      />
      {!isOnline && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('offlineWrite')}
        </Text>
      )}
    </Column>
  );
}
