import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { ApplicationForm } from '@/components/trials/application-form';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { usePets } from '@/lib/pets/use-pets';
import { useTrialEvent } from '@/lib/trials/trial-queries';

export function TrialApplicationFormScreen({
  route,
  navigation,
}: ScreenProps<'TrialApplicationForm'>) {
  const { t } = useTranslation('trials');
  const eventQuery = useTrialEvent(route.params.eventId);
  const petsQuery = usePets();
  return (
    <Screen header={<StackHeader leading="close" title={t('apply.title')} />}>
      <MemberGate>
        <QueryContent query={petsQuery} skeleton={<FormSkeleton />}>
          {() => (
            <QueryContent query={eventQuery} skeleton={<FormSkeleton />}>
              {(event) => <ApplicationForm event={event} onSaved={navigation.goBack} />}
            </QueryContent>
          )}
        </QueryContent>
      </MemberGate>
    </Screen>
  );
}
