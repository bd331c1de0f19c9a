import { screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { fillField, pickDate, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { buildProductPage, buildProductSummary } from '@/test-support/product-builders';
import { renderScreen } from '@/test-support/render-screen';
import { buildModeratorTrialEvent } from '@/test-support/trial-builders';

jest.useFakeTimers({ now: new Date(2026, 3, 1) });

const account = buildAccount({ role: 'moderator' });

async function renderOpenEventForm() {
  mockApi('GET /moderator/trials/7', buildModeratorTrialEvent());
  await renderScreen('TrialEventForm', { params: { eventId: '7' }, account });
  await screen.findByLabelText('Title');
}

describe('TrialEventFormScreen', () => {
  it('creates a draft whose title and dates follow the product and the week', async () => {
    mockApi('GET /products', buildProductPage([buildProductSummary()]));
    mockApi('POST /moderator/trials', buildModeratorTrialEvent());
    await renderScreen('TrialEventForm', { account });

    await pressButton('Product, Choose a product');
    await pressButton(/Salmon & Sweet Potato Adult/);
    await userEvent.press(screen.getByRole('radio', { name: 'Apr 13' }));
    await fillField('Conditions (optional)', ' One bag \n\nFor adults');
    await pressButton('Save draft');

    expect(await screen.findByText('Trial saved.')).toBeOnTheScreen();
    expect(getRequests('POST /moderator/trials')[0]?.body).toEqual({
      productId: '1',
      title: 'Try Northpaw Salmon & Sweet Potato Adult',
      slots: 10,
      reviewDueDays: 14,
      weekStart: '2026-04-13',
      applyUntil: new Date(2026, 3, 19, 23, 59).toISOString(),
      announceAt: new Date(2026, 3, 20, 12).toISOString(),
      conditions: ['One bag', 'For adults'],
    });
  });

  it('requires a product', async () => {
    await renderScreen('TrialEventForm', { account });

    await pressButton('Save draft');

    expect(await screen.findByText('Choose a product.')).toBeOnTheScreen();
  });

  it.each(['', '0', '2.5', '1001'])('rejects slots=%j', async (slots) => {
    await renderOpenEventForm();

    await fillField('Spots', slots);
    await pressButton('Save');

    expect(await screen.findByText('Enter a number from 1 to 1,000.')).toBeOnTheScreen();
  });

  it('rejects an announcement before the deadline', async () => {
    await renderOpenEventForm();

    await pickDate('Announce winners', new Date(2099, 2, 7));
    await pressButton('Save');

    expect(await screen.findByText('Pick a time after applications close.')).toBeOnTheScreen();
  });

  it('keeps the typed values and blocks saving after an edit conflict', async () => {
    await renderOpenEventForm();
    mockApi('GET /moderator/trials/7', buildModeratorTrialEvent({ version: 3 }));
    mockApiError('PUT /moderator/trials/7', 409, 'EDIT_CONFLICT');

    await fillField('Title', 'Salmon week');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Load their version' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByDisplayValue('Salmon week')).toBeOnTheScreen();
  });
});
