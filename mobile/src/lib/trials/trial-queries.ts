import { useQuery } from '@tanstack/react-query';

import { useIsModerator } from '@/lib/account/use-account';
import {
  getModeratorTrialEventOptions,
  getTrialEventOptions,
  getTrialMemberStatusOptions,
  listModeratorTrialEventsQueryKey,
  listTrialApplicantsQueryKey,
  listTrialApplicationsQueryKey,
  listTrialEventsOptions,
  listTrialEventsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import {
  listModeratorTrialEvents,
  listTrialApplicants,
  listTrialApplications,
  listTrialEvents,
} from '@/lib/api/generated/sdk.gen';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';
import { usePagedQuery } from '@/lib/query/use-paged-query';

export function useTrialEvents() {
  return usePagedQuery({
    queryKey: listTrialEventsQueryKey(),
    fetchPage: (cursor, signal) => listTrialEvents({ query: { cursor }, signal }),
  });
}

export function useWeeklyTrialEvents() {
  return useQuery({ ...listTrialEventsOptions({ query: { thisWeek: true } }), ...PERSIST_PRIVATE });
}

export function useTrialEvent(eventId: string) {
  return useQuery(getTrialEventOptions({ path: { id: eventId } }));
}

export function useTrialApplications() {
  return usePagedQuery({
    queryKey: listTrialApplicationsQueryKey(),
    fetchPage: (cursor, signal) => listTrialApplications({ query: { cursor }, signal }),
  });
}

export function useTrialMemberStatus() {
  return useQuery({ ...getTrialMemberStatusOptions(), enabled: useIsSignedIn() });
}

export function useModeratorTrialEvents() {
  return usePagedQuery({
    queryKey: listModeratorTrialEventsQueryKey(),
    fetchPage: (cursor, signal) => listModeratorTrialEvents({ query: { cursor }, signal }),
  });
}

export function useModeratorTrialEvent(eventId: string) {
  return useQuery({
    ...getModeratorTrialEventOptions({ path: { id: eventId } }),
    enabled: useIsModerator(),
  });
}

export function useTrialApplicants(eventId: string, winnersOnly: boolean) {
  const path = { id: eventId };
  return usePagedQuery({
    queryKey: listTrialApplicantsQueryKey({ path, query: { winnersOnly } }),
    fetchPage: (cursor, signal) =>
      listTrialApplicants({ path, query: { winnersOnly, cursor }, signal }),
  });
}
