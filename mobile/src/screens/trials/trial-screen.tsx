import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { TrialActionBar } from '@/components/trials/trial-action-bar';
import { TrialDetails, TrialDetailsSkeleton } from '@/components/trials/trial-details';
import { StackHeader } from '@/components/ui/header';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { ScreenProps } from '@/constants/routes';
import { useTrialEvent } from '@/lib/trials/trial-queries';

export function TrialScreen({ route }: ScreenProps<'Trial'>) {
  const { t } = useTranslation('trials');
  const eventQuery = useTrialEvent(route.params.eventId);
  return (
    <Screen header={<StackHeader title={t('detail.title')} />}>
      <QueryContent
        query={eventQuery}
        skeleton={<TrialDetailsSkeleton />}
        notFoundState={
          <NotFoundState
            icon={Gift}
            title={t('detail.notFoundTitle')}
            message={t('detail.notFoundMessage')}
          />
        }
      >
        {(event) => (
          <>
            <ScrollContent padding="none" onRefresh={eventQuery.refetch}>
              <TrialDetails event={event} />
            </ScrollContent>
            <TrialActionBar event={event} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
