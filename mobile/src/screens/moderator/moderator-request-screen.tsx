import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { DecisionForm } from '@/components/catalogue-requests/decision-form';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useCatalogueRequest } from '@/lib/catalogue-requests/request-queries';

export function ModeratorRequestScreen({ route }: ScreenProps<'ModeratorRequest'>) {
  const { t } = useTranslation('catalogue-requests');
  return (
    <Screen header={<StackHeader title={t('decision.title')} />}>
      <ModeratorGate>
        <RequestDecision requestId={route.params.requestId} />
      </ModeratorGate>
    </Screen>
  );
}

function RequestDecision({ requestId }: { requestId: string }) {
  return (
    <QueryContent query={useCatalogueRequest(requestId)} skeleton={<FormSkeleton />}>
      {(request) => <DecisionForm latestRequest={request} />}
    </QueryContent>
  );
}
