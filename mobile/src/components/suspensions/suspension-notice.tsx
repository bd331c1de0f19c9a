import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useOwnSuspension } from '@/lib/suspensions/use-suspensions';

export function SuspensionNotice() {
  const { t } = useTranslation('account');
  const suspension = useOwnSuspension().data;
  return (
    <Notice tone="danger" title={t('suspended.title')} message={t('suspended.message')}>
      {suspension && (
        <Text variant="hint" weight="semibold" color="danger">
          {t('suspended.reason', { reason: suspension.reason })}
        </Text>
      )}
    </Notice>
  );
}
