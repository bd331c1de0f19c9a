/** The part of a TanStack Query result that selects the state to display. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isError: boolean;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** True when `query` has no data, because its request failed or the app is offline. */
export function hasFailedToLoad(query: QueryState): boolean {
  return query.data === undefined && (query.isError || query.isPaused);
}

/**
 * The queries whose sections a screen replaces with one `SharedErrorState`. It is empty when
 * only one section failed, because that section shows the error under its own heading.
 */
export function findSharedFailures(sectionQueries: QueryState[]): QueryState[] {
  const failedQueries = sectionQueries.filter(hasFailedToLoad);
  return failedQueries.length > 1 ? failedQueries : [];
}
