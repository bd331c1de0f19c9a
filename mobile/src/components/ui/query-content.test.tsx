import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { configureApiClient } from '@/lib/api/configure-client';
import { useCampaign } from '@/lib/donations/campaign-queries';
import { queryClient } from '@/lib/query/query-client';
import { buildCampaign } from '@/test-support/donation-builders';
import { mockApi, mockApiError } from '@/test-support/mock-api';
import { renderComponent } from '@/test-support/render-component';
import { testDependencies } from '@/test-support/test-dependencies';

import { QueryContent } from './query-content';
import { Text } from './text';

function Example({ notFoundState }: { notFoundState?: ReactElement }) {
  const query = useCampaign('1');
  return (
    <QueryContent query={query} skeleton={null} notFoundState={notFoundState}>
      {() => <Text>Content with status {query.status}</Text>}
    </QueryContent>
  );
}

async function renderUntilDeleted(element: ReactElement) {
  mockApi('GET /campaigns/1', buildCampaign());
  renderComponent(element);
  await screen.findByText('Content with status success');
  mockApiError('GET /campaigns/1', 404, 'NOT_FOUND');
  await act(() => queryClient.refetchQueries());
}

beforeEach(() => configureApiClient(testDependencies.apiUrl));

it('offers going back as the only action after a 404', async () => {
  mockApiError('GET /campaigns/1', 404, 'NOT_FOUND');

  renderComponent(<Example />);

  expect(await screen.findByRole('button')).toHaveTextContent('Go back');
});

it('treats a malformed id as not found', async () => {
  mockApiError('GET /campaigns/1', 422, 'VALIDATION_FAILED', 'id');

  renderComponent(<Example />);

  expect(await screen.findByText('This isn’t here anymore')).toBeOnTheScreen();
});

it('replaces loaded content with notFoundState after a 404', async () => {
  await renderUntilDeleted(<Example notFoundState={<Text>Deleted</Text>} />);

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});

it('keeps loaded content after a 404 when notFoundState is omitted', async () => {
  await renderUntilDeleted(<Example />);

  expect(await screen.findByText('Content with status error')).toBeOnTheScreen();
});
