import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type QueryKey } from '@tanstack/react-query';

import { listDictionaryEntriesQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { buildDictionaryEntry } from '@/test-support/dictionary-builders';

import { restoreQueryCache } from './persistence';
import { queryClient } from './query-client';

async function restoreFromEarlierVersion(queryKey: QueryKey, data: unknown) {
  queryClient
    .getQueryCache()
    .build(queryClient, { queryKey, meta: { persistence: 'public' } })
    .setData(data, { manual: true });
  const cache = { buster: '0.0.1', timestamp: 1, clientState: dehydrate(queryClient) };
  queryClient.clear();
  jest.spyOn(AsyncStorage, 'getItem').mockResolvedValueOnce(JSON.stringify(cache));

  await restoreQueryCache();

  return queryClient.getQueryData(queryKey);
}

it('keeps the dictionary entries that still validate after an update', async () => {
  const entry = buildDictionaryEntry();
  const data = { items: [entry, { ...entry, verdictDog: 'toxic' }] };

  expect(await restoreFromEarlierVersion(listDictionaryEntriesQueryKey(), data)).toEqual({
    items: [entry],
  });
});

it('discards a dictionary without a valid entry after an update', async () => {
  expect(
    await restoreFromEarlierVersion(listDictionaryEntriesQueryKey(), ['Grape']),
  ).toBeUndefined();
});

it('discards other queries after an update', async () => {
  expect(await restoreFromEarlierVersion([{ _id: 'getProduct' }], { id: '1' })).toBeUndefined();
});
