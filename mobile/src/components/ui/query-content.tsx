import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { SkeletonGroup } from './skeleton';

/** The part of a TanStack Query result that selects the state to display. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isError: boolean;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** `Skeleton` blocks shaped like the content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
  /** Uses the smaller error state, for one section of a screen. */
  isCompact?: boolean;
}

/** Renders a query's loading, error, offline or loaded state. Loaded data outranks an error. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
  isCompact,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.isPaused) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
