import { useNavigation } from '@react-navigation/native';
import Dices from 'lucide-react-native/icons/dices';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { CreateButton } from '@/components/moderator/create-button';
import { TrialCard, TrialCardSkeleton } from '@/components/trials/trial-card';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import type { ModeratorTrialEvent } from '@/lib/api/generated/types.gen';
import { useModeratorTrialEvents } from '@/lib/trials/trial-queries';

export function ModeratorTrialsScreen() {
  const { t } = useTranslation('trials');
  return (
    <Screen isGrouped header={<StackHeader title={t('moderator.listTitle')} />}>
      <ModeratorGate>
        <EventList />
      </ModeratorGate>
    </Screen>
  );
}

function EventList() {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const eventsQuery = useModeratorTrialEvents();
  return (
    <>
      <QueryList
        variant="cards"
        hasFloatingButton
        query={eventsQuery}
        renderItem={renderEvent}
        skeleton={<TrialCardSkeleton />}
        emptyState={
          <EmptyState
            icon={Gift}
            title={t('moderator.emptyTitle')}
            message={t('moderator.emptyMessage')}
          />
        }
      />
      <CreateButton
        label={t('moderator.create')}
        onPress={() => navigation.navigate('TrialEventForm')}
      />
    </>
  );
}

function renderEvent({ item }: { item: ModeratorTrialEvent }) {
  return <ModeratorTrialCard event={item} />;
}

function ModeratorTrialCard({ event }: { event: ModeratorTrialEvent }) {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const canDraw = event.status === 'drawing' && event.winnerCount === null;
  return (
    <TrialCard
      event={event}
      badge={canDraw && <Badge tone="success" icon={Dices} label={t('moderator.readyToDraw')} />}
      onPress={() => navigation.navigate('ModeratorTrial', { eventId: event.id })}
    />
  );
}
