import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import type { TrialApplicationDetail } from '@/lib/api/generated/types.gen';
import { buildAccount } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';
import {
  buildMarchTimestamp,
  buildTrialEvent,
  buildWonApplication,
  DELIVERY_ADDRESS,
} from '@/test-support/trial-builders';

const ADDRESS_ROUTE = 'PUT /trial-applications/30/delivery-address';

async function renderMyTrials(application: TrialApplicationDetail) {
  const event = buildTrialEvent({ status: 'announced', application });
  mockApi('GET /trial-applications', { items: [{ ...application, event }], nextCursor: null });
  mockApi('GET /trials/7', event);
  await renderScreen('MyTrials', { account: buildAccount() });
}

describe('MyTrialsScreen', () => {
  it('shows a winner the review due date', async () => {
    await renderMyTrials(buildWonApplication());

    expect(await screen.findByText('You won! Review by Mar 23, 2099, 12:00 PM')).toBeOnTheScreen();
  });

  it('opens the review form for the product of a win', async () => {
    await renderMyTrials(buildWonApplication());

    await pressButton('Write review');

    expect(getCurrentRoute()).toMatchObject({ name: 'ReviewForm', params: { productId: '1' } });
  });

  it('still asks for the address after an early review', async () => {
    await renderMyTrials(
      buildWonApplication({ status: 'reviewed', reviewedAt: buildMarchTimestamp(10) }),
    );

    expect(await screen.findByRole('button', { name: 'Add address' })).toBeOnTheScreen();
  });

  it('shows how many events of a bar remain', async () => {
    mockApi('GET /me/trial-status', { nextReviewDueAt: null, remainingBarredEventCount: 1 });
    await renderMyTrials(buildWonApplication({ status: 'overdue' }));

    expect(await screen.findByText(/sitting out 1 more trial\.$/)).toBeOnTheScreen();
  });

  it('asks for no further review after a late one', async () => {
    await renderMyTrials(
      buildWonApplication({ status: 'overdue', reviewedAt: buildMarchTimestamp(24) }),
    );

    expect(await screen.findByText(/It came in late/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
  });
});

describe('DeliveryAddressFormScreen', () => {
  it('requires name, street, city and postal code', async () => {
    await renderMyTrials(buildWonApplication());

    await pressButton('Add address');
    await pressButton('Save address');

    expect(await screen.findAllByText('Fill in this field.')).toHaveLength(4);
  });

  it('keeps the typed address when the due date passes', async () => {
    await renderMyTrials(buildWonApplication({ deliveryAddress: DELIVERY_ADDRESS }));
    await pressButton('Edit address');
    await fillField('Street address', '2 Oak Street');
    const application = buildWonApplication({ status: 'overdue', acceptsDeliveryAddress: false });
    mockApi('GET /trials/7', buildTrialEvent({ status: 'announced', application }));
    mockApiError(ADDRESS_ROUTE, 409, 'TRIAL_STATUS_CONFLICT');

    await pressButton('Save address');

    await waitFor(() => expect(getRequests('GET /trials/7')).toHaveLength(2));
    await screen.findByText('That can’t be done at this stage of the trial.');
    expect(screen.getByLabelText('Street address')).toHaveDisplayValue('2 Oak Street');
  });

  it('edits the saved address', async () => {
    mockApi(ADDRESS_ROUTE, buildWonApplication());
    await renderMyTrials(buildWonApplication({ deliveryAddress: DELIVERY_ADDRESS }));

    await pressButton('Edit address');
    await fillField('Street address', '2 Oak Street');
    await pressButton('Save address');

    expect(await screen.findByText('Address saved.')).toBeOnTheScreen();
    expect(getRequests(ADDRESS_ROUTE)[0]?.body).toMatchObject({
      street: '2 Oak Street',
      city: 'Portland',
    });
  });
});

describe('MyTrialsMenuRow', () => {
  it('shows when the next review is due', async () => {
    const nextReviewDueAt = addDays(new Date(), 5).toISOString();
    mockApi('GET /me/trial-status', { nextReviewDueAt, remainingBarredEventCount: 0 });
    await renderScreen('MyPage', { account: buildAccount() });

    expect(await screen.findByText('Review due in 5 days')).toBeOnTheScreen();
  });
});
