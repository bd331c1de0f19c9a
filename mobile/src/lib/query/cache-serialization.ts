import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const MAX_QUERIES_PER_OPERATION = 50;
// Android cannot read an AsyncStorage value over 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTER_COUNT = 650_000;

type DehydratedQuery = DehydratedState['queries'][number];

interface StoredCache extends PersistedClient {
  ownerId: string | null;
}

function getOperationName({ queryKey: [key] }: DehydratedQuery): unknown {
  return typeof key === 'object' && key !== null && '_id' in key ? key._id : key;
}

/** Drops a failed refetch's error, which holds the request headers and so the token. */
function removeFailure(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Ranks by recency within each operation, so that many products cannot evict the pet list. */
function selectWithinLimits(queries: DehydratedQuery[]): DehydratedQuery[] {
  const countByOperation = new Map<unknown, number>();
  const rankedQueries = [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => {
      const rank = (countByOperation.get(getOperationName(query)) ?? 0) + 1;
      countByOperation.set(getOperationName(query), rank);
      return { query, rank };
    })
    .filter(({ rank }) => rank <= MAX_QUERIES_PER_OPERATION)
    .sort((first, second) => first.rank - second.rank);

  const selectedQueries: DehydratedQuery[] = [];
  let remainingCharacterCount = MAX_CHARACTER_COUNT;
  for (const { query } of rankedQueries) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacterCount) continue;
    remainingCharacterCount -= characterCount;
    selectedQueries.push(query);
  }
  return selectedQueries;
}

export function serializeCache(client: PersistedClient, ownerId: string | null): string {
  const queries = selectWithinLimits(client.clientState.queries.map(removeFailure));
  const cache: StoredCache = { ...client, ownerId, clientState: { queries, mutations: [] } };
  return JSON.stringify(cache);
}

/** Restores private queries only for the member who stored them. */
export function deserializeCache(text: string, ownerId: string | null): PersistedClient {
  const cache: StoredCache = JSON.parse(text);
  const queries = cache.clientState.queries
    .filter((query) => cache.ownerId === ownerId || query.meta?.persistence === 'public')
    .map((query) => ({ ...query, state: { ...query.state, isInvalidated: true } }));
  return { ...cache, clientState: { queries, mutations: [] } };
}
