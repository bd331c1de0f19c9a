import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { DecisionForm } from '@/components/catalogue-requests/decision-form';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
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
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'decision' });
  const navigation = useNavigation();
  return (
    <QueryContent query={useCatalogueRequest(requestId)} skeleton={<FormSkeleton />}>
      {(request) =>
        request.status === 'pending' ? (
          <DecisionForm key={request.id} latestRequest={request} />
        ) : (
          <EmptyState
            icon={CheckCheck}
            title={t('decidedTitle')}
            message={t(`decided.${request.status}`)}
            action={<Button variant="secondary" label={t('back')} onPress={navigation.goBack} />}
          />
        )
      }
    </QueryContent>
  );
}
