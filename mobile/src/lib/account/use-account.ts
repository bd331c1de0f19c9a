import { useQuery } from '@tanstack/react-query';

import { getAccountOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';

/** The signed-in member. `data` is undefined for a guest. */
export function useAccount() {
  return useQuery({ ...getAccountOptions(), ...PERSIST_PRIVATE, enabled: useIsSignedIn() });
}

export function useIsModerator(): boolean {
  return useAccount().data?.role === 'moderator';
}
