import { addToComparison, useCompareStore } from './compare-store';

beforeEach(() => useCompareStore.setState({ productIds: ['1', '2', '3'] }));

it('replaces the oldest product with a fourth one', () => {
  expect(addToComparison('4')).toEqual({ hasReplacedOldest: true });
  expect(useCompareStore.getState().productIds).toEqual(['2', '3', '4']);
});

it('ignores a product that is already compared', () => {
  expect(addToComparison('1')).toEqual({ hasReplacedOldest: false });
  expect(useCompareStore.getState().productIds).toEqual(['1', '2', '3']);
});
