import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { ApplicantList } from '@/components/trials/applicant-list';
import { EventActionBar } from '@/components/trials/event-action-bar';
import { EventHeaderActions } from '@/components/trials/event-header-actions';
import { EventOverviewCard } from '@/components/trials/event-overview-card';
import { StackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS } from '@/constants/spacing';
import { useModeratorTrialEvent } from '@/lib/trials/trial-queries';

export function ModeratorTrialScreen({ route }: ScreenProps<'ModeratorTrial'>) {
  const { t } = useTranslation('trials');
  const eventQuery = useModeratorTrialEvent(route.params.eventId);
  const headerActions = eventQuery.data && <EventHeaderActions event={eventQuery.data} />;
  const skeleton = (
    <Column gap="lg" padding="lg">
      <Skeleton height={230} radius={RADIUS.section} />
      <Skeleton height={76} radius={RADIUS.section} />
    </Column>
  );
  return (
    <Screen
      isGrouped
      header={<StackHeader title={t('moderator.detailTitle')} actions={headerActions} />}
    >
      <ModeratorGate>
        <QueryContent query={eventQuery} skeleton={skeleton}>
          {(event) => (
            <>
              <ApplicantList
                event={event}
                header={<EventOverviewCard event={event} />}
                onRefresh={eventQuery.refetch}
              />
              <EventActionBar event={event} />
            </>
          )}
        </QueryContent>
      </ModeratorGate>
    </Screen>
  );
}
