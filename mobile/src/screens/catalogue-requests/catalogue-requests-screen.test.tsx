import { screen } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildCatalogueRequest } from '@/test-support/catalogue-request-builders';
import { pressButton } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

it('shows the status and staff note of a decided request', async () => {
  const request = buildCatalogueRequest({
    status: 'rejected',
    staffNote: 'The pack says Northpaw.',
  });
  mockApi('GET /catalogue-requests', { items: [request], nextCursor: null });

  await renderScreen('CatalogueRequests', { account: buildAccount() });

  expect(await screen.findByTestId('request-card')).toHaveTextContent(
    /Declined.*The pack says Northpaw\./,
  );
});

it('opens the form for the chosen request type', async () => {
  mockApi('GET /catalogue-requests', { items: [], nextCursor: null });
  await renderScreen('CatalogueRequests', { account: buildAccount() });

  await pressButton('New request');
  await pressButton(/Request correction/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'CatalogueRequestForm',
    params: { type: 'correction' },
  });
});
