import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { EventForm } from '@/components/trials/event-form';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useModeratorTrialEvent } from '@/lib/trials/trial-queries';

export function TrialEventFormScreen({ route, navigation }: ScreenProps<'TrialEventForm'>) {
  const { t } = useTranslation('trials');
  const editedEventId = route.params?.eventId;
  const title = t(editedEventId ? 'moderator.edit' : 'moderator.create');
  return (
    <Screen header={<StackHeader leading="close" title={title} />}>
      <ModeratorGate>
        {editedEventId ? (
          <EventEditor eventId={editedEventId} onSaved={() => navigation.goBack()} />
        ) : (
          <EventForm onSaved={(eventId) => navigation.replace('ModeratorTrial', { eventId })} />
        )}
      </ModeratorGate>
    </Screen>
  );
}

function EventEditor({ eventId, onSaved }: { eventId: string; onSaved: () => void }) {
  const eventQuery = useModeratorTrialEvent(eventId);
  return (
    <QueryContent query={eventQuery} skeleton={<FormSkeleton />}>
      {(event) => <EventForm latestEvent={event} onSaved={onSaved} />}
    </QueryContent>
  );
}
