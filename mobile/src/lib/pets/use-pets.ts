import { useQuery } from '@tanstack/react-query';

import { listPetsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';

/** The member's pets. For a guest the query is disabled and `data` is undefined. */
export function usePets() {
  return useQuery({
    ...listPetsOptions(),
    ...PERSIST_PRIVATE,
    enabled: useIsSignedIn(),
    select: (petList) => petList.items,
  });
}
