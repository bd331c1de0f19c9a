import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { mockApi } from '@/test-support/mock-api';
import { buildProductDetail } from '@/test-support/product-builders';
import { renderScreen } from '@/test-support/render-screen';

const NUTRITION_LAYOUT = { height: 1000 };
// The page ends 200 points before Ingredients would reach the tabs.
const PAGE_END = {
  contentOffset: { y: 800 },
  contentSize: { height: 1500 },
  layoutMeasurement: { height: 700 },
};

function scrollToPageEnd() {
  fireEvent.scroll(screen.getByText('Guaranteed analysis'), { nativeEvent: PAGE_END });
}

beforeEach(async () => {
  mockApi('GET /products/1', buildProductDetail());
  await renderScreen('Product', { params: { productId: '1' } });
  fireEvent(await screen.findByText('Guaranteed analysis'), 'layout', {
    nativeEvent: { layout: NUTRITION_LAYOUT },
  });
});

it('selects the last tab at the end of the page', () => {
  scrollToPageEnd();

  expect(screen.getByRole('tab', { name: 'Reviews' })).toBeSelected();
});

it('keeps a pressed tab selected when its scroll stops at the end of the page', async () => {
  await userEvent.press(screen.getByRole('tab', { name: 'Ingredients' }));
  scrollToPageEnd();

  expect(screen.getByRole('tab', { name: 'Ingredients' })).toBeSelected();
});

it('selects a pressed tab when the page cannot scroll further', async () => {
  scrollToPageEnd();

  await userEvent.press(screen.getByRole('tab', { name: 'Ingredients' }));

  expect(screen.getByRole('tab', { name: 'Ingredients' })).toBeSelected();
});
