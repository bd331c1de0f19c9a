import { dehydrate } from '@tanstack/react-query';

import { deserializeCache, serializeCache } from './cache-serialization';
import { queryClient } from './query-client';

function addQuery(operationName: string, data: string, updatedAt = 1, persistence = 'private') {
  const queryKey = [{ _id: operationName, path: { id: updatedAt } }];
  const query = queryClient.getQueryCache().build(queryClient, { queryKey, meta: { persistence } });
  query.setData(data, { updatedAt, manual: true });
  return query;
}

function serializeQueries() {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  return serializeCache({ buster: '', timestamp: 1, clientState }, '1');
}

function restoreData(ownerId = '1') {
  const { queries } = deserializeCache(serializeQueries(), ownerId).clientState;
  return queries.map((query) => query.state.data);
}

it('keeps the 50 newest queries of an operation', () => {
  for (let id = 1; id <= 60; id++) addQuery('getProduct', `product ${id}`, id);

  expect(restoreData()).toHaveLength(50);
  expect(restoreData().at(-1)).toBe('product 11');
});

it('evicts older products before the pet list when the size limit is reached', () => {
  addQuery('listPets', 'p'.repeat(200_000));
  for (let id = 2; id <= 4; id++) addQuery('getProduct', String(id).repeat(200_000), id);

  expect(restoreData().map((data) => String(data)[0])).toEqual(['4', 'p', '3']);
});

it('restores only public queries for a different owner', () => {
  addQuery('listPets', 'Mochi');
  addQuery('getDictionary', 'Grape', 1, 'public');

  expect(restoreData('2')).toEqual(['Grape']);
});

it('omits the error of a failed refetch', () => {
  const error = Object.assign(new Error(), { headers: { Authorization: 'Bearer token-1' } });
  addQuery('listPets', 'Mochi').setState({ status: 'error', error, fetchFailureReason: error });

  expect(serializeQueries()).not.toContain('token-1');
});
