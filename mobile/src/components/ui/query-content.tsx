import type { ReactElement, ReactNode } from 'react';

import { getErrorCode, getErrorFieldNames } from '@/lib/api/errors';
import { hasFailedToLoad, type QueryState } from '@/lib/query/query-state';

import { ErrorState } from './error-state';
import { NotFoundState } from './not-found-state';
import { SkeletonGroup } from './skeleton';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** `Skeleton` blocks shaped like the content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
  /** Shown after a 404, even in place of loaded data. A form omits it and keeps its input. */
  notFoundState?: ReactElement;
  /** Uses the smaller error state, for one section of a screen. */
  isCompact?: boolean;
}

/** Renders the state of a query: loading, error, offline, not found or loaded. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
  notFoundState,
  isCompact,
}: QueryContentProps<Data>) {
  const isNotFound = isNotFoundError(query.error);
  if (isNotFound && notFoundState) return notFoundState;
  if (query.data !== undefined) return children(query.data);
  if (isNotFound && !isCompact) return <NotFoundState />;
  if (hasFailedToLoad(query)) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

/** A deep link can carry a malformed id, which the server rejects as an invalid `id` field. */
function isNotFoundError(error: unknown): boolean {
  return getErrorCode(error) === 'NOT_FOUND' || getErrorFieldNames(error).includes('id');
}
