import { screen } from '@testing-library/react-native';

import type { PetDetail, TrialEventDetail } from '@/lib/api/generated/types.gen';
import { buildAccount, buildPet } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { buildProductAllergen, buildProductSummary } from '@/test-support/product-builders';
import { getCurrentRoute, renderScreen, setOnline } from '@/test-support/render-screen';
import { buildTrialApplication, buildTrialEvent } from '@/test-support/trial-builders';

const CAT = buildPet({ id: '2', name: 'Nabi', species: 'cat' });

async function renderTrial(
  overrides: Partial<TrialEventDetail> = {},
  pets: PetDetail[] = [buildPet()],
) {
  mockApi('GET /trials/7', buildTrialEvent(overrides));
  mockApi('GET /pets', { items: pets });
  await renderScreen('Trial', { params: { eventId: '7' }, account: buildAccount() });
}

describe('TrialScreen', () => {
  it('shows the chance, the timeline and the conditions', async () => {
    await renderTrial();

    expect(await screen.findByText('1 in 7')).toBeOnTheScreen();
    expect(screen.getByText('Mar 23, 2099\n12:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('One bag per winner')).toBeOnTheScreen();
  });

  it('explains a link to a deleted trial', async () => {
    mockApiError('GET /trials/7', 404, 'NOT_FOUND');
    await renderScreen('Trial', { params: { eventId: '7' } });

    expect(await screen.findByText('This trial isn’t available')).toBeOnTheScreen();
  });

  it('warns about an allergen that the pet avoids', async () => {
    const allergens = [buildProductAllergen({ allergen: 'chicken', status: 'contains' })];
    await renderTrial({ product: buildProductSummary({ allergens }) }, [
      buildPet({ avoidedAllergens: ['chicken'] }),
    ]);

    expect(await screen.findByText('Contains chicken, which Mochi avoids')).toBeOnTheScreen();
  });

  it.each([
    ['closed', 'Applications closed on Mar 8, 2099.'],
    ['staff', 'Sniffwell staff can’t apply for trials.'],
    ['suspended', 'You can’t apply while your account is suspended.'],
    ['barred', 'You missed a trial review, so you’re sitting out 3 more trials.'],
    ['reviewRemoved', 'Your review of this product was removed, so you can’t join its trials.'],
    ['noMatchingPet', 'This trial is for dogs.'],
  ] as const)(
    'disables Apply and explains the reason %s',
    async (ineligibilityReason, expectedText) => {
      await renderTrial({ ineligibilityReason, remainingBarredEventCount: 3 });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    },
  );

  it('offers to add a pet of the required species', async () => {
    await renderTrial({ ineligibilityReason: 'noMatchingPet' }, [CAT]);

    await pressButton('Add a dog');

    expect(getCurrentRoute()).toMatchObject({ name: 'PetForm', params: { species: 'dog' } });
  });

  it('opens Sign-in when a guest applies', async () => {
    mockApi('GET /trials/7', buildTrialEvent());
    await renderScreen('Trial', { params: { eventId: '7' } });

    await pressButton('Apply');

    expect(getCurrentRoute()).toMatchObject({ name: 'SignIn' });
  });

  it('disables Apply offline', async () => {
    await renderTrial();
    const applyButton = await screen.findByRole('button', { name: 'Apply with Mochi' });

    setOnline(false);

    expect(applyButton).toBeDisabled();
  });

  it('applies with the pet of the matching species', async () => {
    mockApi('POST /trials/7/apply', buildTrialApplication());
    await renderTrial({}, [CAT, buildPet()]);

    await pressButton('Apply with Mochi');
    await fillField('Message (optional)', 'She loves fish.');
    await pressButton('Send application');

    expect(await screen.findByText('You’re in the draw. Good luck!')).toBeOnTheScreen();
    expect(getRequests('POST /trials/7/apply')[0]?.body).toEqual({
      petId: '1',
      message: 'She loves fish.',
    });
  });

  it('keeps the message when the application is refused', async () => {
    mockApiError('POST /trials/7/apply', 409, 'APPLICATION_CLOSED');
    await renderTrial();

    await pressButton('Apply with Mochi');
    await fillField('Message (optional)', 'She loves fish.');
    await pressButton('Send application');

    expect(await screen.findByText('Applications for this trial are closed.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('She loves fish.')).toBeOnTheScreen();
  });

  it('withdraws only after confirmation', async () => {
    mockApi('DELETE /trials/7/application');
    await renderTrial({ application: buildTrialApplication() });

    await pressButton('Withdraw application');
    expect(getRequests('DELETE /trials/7/application')).toHaveLength(0);
    await pressButton('Withdraw');

    expect(await screen.findByText('Application withdrawn.')).toBeOnTheScreen();
  });

  it('warns that an application without a pet cannot win', async () => {
    await renderTrial({ application: buildTrialApplication({ petId: null, petName: null }) });

    expect(await screen.findByText('The pet on this application was removed')).toBeOnTheScreen();
  });
});
