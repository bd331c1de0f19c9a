import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildPost } from '@/test-support/community-builders';
import { selectReferenceEntries } from '@/test-support/dictionary-builders';
import { pressButton } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { buildProductPage, buildProductSummary } from '@/test-support/product-builders';
import { renderScreen } from '@/test-support/render-screen';
import { buildRecommendationList } from '@/test-support/review-builders';
import { buildTrialEvent } from '@/test-support/trial-builders';

it('shows Home from the cache when it is opened again', async () => {
  const trial = { ...buildTrialEvent(), applicationStatus: null };
  mockApi('GET /trials', { items: [trial], nextCursor: null });
  mockApi('GET /recommendations', buildRecommendationList(null));
  mockApi('GET /posts', { items: [buildPost()], nextCursor: null });
  await renderScreen('Home');
  await screen.findByText('Morning walk');
  screen.unmount();
  for (const route of ['GET /trials', 'GET /recommendations', 'GET /posts'] as const) {
    mockApi(route, () => new Promise(() => {}));
  }

  await renderScreen('Home');

  expect(screen.getByText('Morning walk')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
});

// Each render of a row creates a new props object for its text.
describe('typing in a search field', () => {
  it('does not re-render a food that stays in the results', async () => {
    mockApi('GET /dictionary', { items: selectReferenceEntries('banana', 'garlic') });
    await renderScreen('Dictionary', { params: { query: 'ban' } });
    const propsBeforeTyping = (await screen.findByText('Banana')).props;

    await userEvent.type(screen.getByRole('searchbox'), 'an');

    expect(screen.getByText('Banana').props).toBe(propsBeforeTyping);
  });

  it('does not re-render a breed that stays in the results', async () => {
    mockApi('GET /pets', { items: [] });
    mockApi('GET /breeds', { items: [{ id: '10', species: 'dog', name: 'Shiba Inu' }] });
    await renderScreen('PetForm', { account: buildAccount() });
    await pressButton(/^Breed,/);
    const propsBeforeTyping = (await screen.findByText('Shiba Inu')).props;

    await userEvent.type(screen.getByRole('searchbox'), 'shi');

    expect(screen.getByText('Shiba Inu').props).toBe(propsBeforeTyping);
  });

  it('does not re-render a post between keystrokes', async () => {
    mockApi('GET /posts', { items: [buildPost()], nextCursor: null });
    await renderScreen('PostSearch');
    fireEvent.changeText(screen.getByRole('searchbox'), 'mor');
    const propsBeforeTyping = (await screen.findByText('Morning walk')).props;

    await userEvent.type(screen.getByRole('searchbox'), 'ning');

    expect(screen.getByText('Morning walk').props).toBe(propsBeforeTyping);
  });
});

it('mounts fewer than 30 cards at a time while 1,000 products are scrolled', async () => {
  const products = Array.from({ length: 1000 }, (_, index) =>
    buildProductSummary({ id: String(index + 1), name: `Kibble ${index + 1}` }),
  );
  mockApi('GET /products', buildProductPage(products));
  await renderScreen('Catalogue');
  await screen.findByText('Kibble 1');

  const mountedCounts = [20_000, 40_000, 60_000, 79_500].map((offset) => {
    const [card] = screen.getAllByTestId('product-card');
    if (card) fireEvent.scroll(card, { nativeEvent: { contentOffset: { x: 0, y: offset } } });
    return screen.getAllByTestId('product-card').length;
  });

  expect(screen.getByText('Kibble 1000')).toBeOnTheScreen();
  expect(Math.max(...mountedCounts)).toBeLessThan(30);
});
