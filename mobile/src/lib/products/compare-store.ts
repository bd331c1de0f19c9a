import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { resetStoreOnSignOut } from '@/lib/auth/session-store';

export const MAX_COMPARED_PRODUCT_COUNT = 3;

interface CompareState {
  /** Oldest first. */
  productIds: string[];
}

export const useCompareStore = create<CompareState>()(
  persist((): CompareState => ({ productIds: [] }), {
    name: 'compare',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
resetStoreOnSignOut(useCompareStore);

/** Adds a product. In a full comparison, it replaces the oldest one. */
export function addToComparison(productId: string): { hasReplacedOldest: boolean } {
  const productIds = [...new Set([...useCompareStore.getState().productIds, productId])];
  useCompareStore.setState({ productIds: productIds.slice(-MAX_COMPARED_PRODUCT_COUNT) });
  return { hasReplacedOldest: productIds.length > MAX_COMPARED_PRODUCT_COUNT };
}

export function removeFromComparison(productId: string): void {
  useCompareStore.setState(({ productIds }) => ({
    productIds: productIds.filter((id) => id !== productId),
  }));
}

export function clearComparison(): void {
  useCompareStore.setState({ productIds: [] });
}
