import { endSession } from '@/lib/auth/session';

import { recordSearch, useRecentSearchesStore } from './recent-searches-store';

function getSearches() {
  return useRecentSearchesStore.getState().searches;
}

it('moves a repeated search to the front, ignoring case', () => {
  ['salmon', 'duck', ' Salmon '].forEach(recordSearch);

  expect(getSearches()).toEqual(['Salmon', 'duck']);
});

it('keeps the 8 newest searches', () => {
  [...'abcdefghi'].forEach(recordSearch);

  expect(getSearches()).toEqual([...'ihgfedcb']);
});

it('ignores blank text', () => {
  recordSearch('  ');

  expect(getSearches()).toEqual([]);
});

it('clears the searches at sign-out', async () => {
  recordSearch('salmon');

  await endSession();

  expect(getSearches()).toEqual([]);
});
