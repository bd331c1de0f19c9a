import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import type { TrialEventItem } from '@/lib/api/generated/types.gen';

import { ApplicationStatusBadge } from './application-status-badge';
import { TrialCard } from './trial-card';

interface MemberTrialCardProps extends Pick<ComponentProps<typeof TrialCard>, 'variant' | 'style'> {
  event: TrialEventItem;
}

/** Opens Trial, and shows the status of the member's application. */
export function MemberTrialCard({ event, ...cardProps }: MemberTrialCardProps) {
  const navigation = useNavigation();
  return (
    <TrialCard
      {...cardProps}
      event={event}
      badge={event.applicationStatus && <ApplicationStatusBadge status={event.applicationStatus} />}
      onPress={() => navigation.navigate('Trial', { eventId: event.id })}
    />
  );
}
