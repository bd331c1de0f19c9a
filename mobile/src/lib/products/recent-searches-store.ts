import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { resetStoreOnSignOut } from '@/lib/auth/session-store';

const MAX_RECENT_SEARCH_COUNT = 8;

interface RecentSearchesState {
  /** Newest first. */
  searches: string[];
}

export const useRecentSearchesStore = create<RecentSearchesState>()(
  persist((): RecentSearchesState => ({ searches: [] }), {
    name: 'recent-searches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
resetStoreOnSignOut(useRecentSearchesStore);

export function recordSearch(searchText: string): void {
  const newSearch = searchText.trim();
  if (newSearch === '') return;
  useRecentSearchesStore.setState(({ searches }) => {
    const otherSearches = searches.filter(
      (search) => search.toLowerCase() !== newSearch.toLowerCase(),
    );
    return { searches: [newSearch, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ searches: [] });
}
