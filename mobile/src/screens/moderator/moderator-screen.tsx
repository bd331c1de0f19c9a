import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { ModeratorConsole } from '@/components/moderator/moderator-console';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ModeratorScreen() {
  const { t } = useTranslation('moderator');
  return (
    <Screen isGrouped header={<StackHeader title={t('title')} />}>
      <ModeratorGate>
        <ModeratorConsole />
      </ModeratorGate>
    </Screen>
  );
}
