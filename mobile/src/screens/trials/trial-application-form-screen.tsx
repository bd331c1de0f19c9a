import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { ApplicationForm } from '@/components/trials/application-form';
import { TrialFormSkeleton } from '@/components/trials/trial-form-skeleton';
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
        <QueryContent query={petsQuery} skeleton={<TrialFormSkeleton />}>
          {() => (
            <QueryContent query={eventQuery} skeleton={<TrialFormSkeleton />}>
              {(event) => <ApplicationForm event={event} onSaved={navigation.goBack} />}
            </QueryContent>
          )}
        </QueryContent>
      </MemberGate>
    </Screen>
  );
}
