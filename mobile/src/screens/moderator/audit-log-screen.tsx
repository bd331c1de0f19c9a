import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { AuditEntryList } from '@/components/moderator/audit-entry-list';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function AuditLogScreen() {
  const { t } = useTranslation('moderator');
  return (
    <Screen header={<StackHeader title={t('auditLog.title')} />}>
      <ModeratorGate>
        <AuditEntryList />
      </ModeratorGate>
    </Screen>
  );
}
