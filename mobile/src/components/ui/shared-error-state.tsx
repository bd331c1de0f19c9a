import { refetchActiveQueries } from '@/lib/query/query-client';
import type { QueryState } from '@/lib/query/query-state';

import { ErrorState } from './error-state';

interface SharedErrorStateProps {
  /** The result of `findSharedFailures`. */
  failedQueries: QueryState[];
  isCompact?: boolean;
}

/** One error and one retry for several sections of a screen. */
export function SharedErrorState({ failedQueries, isCompact }: SharedErrorStateProps) {
  const [firstQuery] = failedQueries;
  if (!firstQuery) return null;
  return (
    <ErrorState error={firstQuery.error} onRetry={refetchActiveQueries} isCompact={isCompact} />
  );
}
