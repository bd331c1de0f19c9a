import { screen } from '@testing-library/react-native';

import { buildAccount, buildPet } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';
import { buildRecommendationList } from '@/test-support/review-builders';

const ROUTE = 'GET /recommendations';

beforeEach(() => {
  mockApi('GET /pets', { items: [buildPet()] });
  mockApi(ROUTE, buildRecommendationList(null));
});

it('gives the reason from the segment that the server chose', async () => {
  mockApi(ROUTE, buildRecommendationList('ageGroup'));

  await renderScreen('Home', { account: buildAccount() });

  expect(await screen.findByText('24 adult dogs gave it 4.8')).toBeOnTheScreen();
});

it('waits for a member’s pets instead of requesting the guest ranking', async () => {
  await renderScreen('Home', { account: buildAccount() });

  await screen.findByText('Salmon & Sweet Potato Adult');

  expect(getRequests(ROUTE).map(({ query }) => query)).toEqual([{ petId: '1' }]);
});

it('opens a ranked product', async () => {
  await renderScreen('Home');

  await pressButton(/Salmon & Sweet Potato Adult/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Product', params: { productId: '1' } });
});

it('opens Sign-in from a guest’s invitation', async () => {
  await renderScreen('Home');

  await pressButton(/Get picks for your own pet/);

  expect(getCurrentRoute()?.name).toBe('SignIn');
});
