import { act, screen, waitFor } from '@testing-library/react-native';

import { refetchActiveQueries } from '@/lib/query/query-client';
import { buildAccount } from '@/test-support/builders';
import { buildCampaign } from '@/test-support/donation-builders';
import { fillField, pickDate, pressButton, pressDialogButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

const account = buildAccount({ role: 'moderator' });

async function renderEditor(campaign = buildCampaign()) {
  mockApi('GET /campaigns/1', campaign);
  await renderScreen('CampaignForm', { params: { campaignId: '1' }, account });
  await screen.findByLabelText('Title');
}

it('publishes a new campaign', async () => {
  mockApi('POST /moderator/campaigns', buildCampaign());
  await renderScreen('CampaignForm', { account });

  await fillField('Title', 'Winter meals');
  await fillField('Shelter name', 'Maple Lane');
  await fillField('About the shelter', 'Home to 60 dogs.');
  await fillField('Goal', '50000');
  await pickDate('Ends', new Date('2100-01-06T18:00:00Z'));
  await pressButton('Publish campaign');

  await waitFor(() =>
    expect(getRequests('POST /moderator/campaigns')[0]?.body).toEqual({
      title: 'Winter meals',
      shelterName: 'Maple Lane',
      shelterDescription: 'Home to 60 dogs.',
      goalPoints: 50_000,
      endsAt: '2100-01-06T18:00:00.000Z',
      photoUrl: null,
    }),
  );
});

it.each([
  ['150', 'Enter a multiple of 100.'],
  ['100.000', 'Enter a number from 100 to 100,000,000.'],
])('rejects the goal "%s"', async (goalText, expectedMessage) => {
  await renderScreen('CampaignForm', { account });

  await fillField('Goal', goalText);
  await pressButton('Publish campaign');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('rejects a new end in the past', async () => {
  await renderEditor();

  await pickDate('Ends', new Date(2020, 0, 6));
  await pressButton('Save');

  expect(await screen.findByText('Pick a time in the future.')).toBeVisible();
});

it('saves an ended campaign with its stored end', async () => {
  const endsAt = '2024-01-06T12:00:00.123456Z';
  mockApi('PUT /moderator/campaigns/1', buildCampaign());
  await renderEditor(buildCampaign({ status: 'ended', endsAt }));

  await pressButton('Save');

  await waitFor(() =>
    expect(getRequests('PUT /moderator/campaigns/1')[0]?.body).toMatchObject({
      endsAt,
      version: 1,
    }),
  );
});

it('loads the newer version after an edit conflict', async () => {
  await renderEditor();
  mockApi('GET /campaigns/1', buildCampaign({ title: 'Spring meals', version: 2 }));
  mockApiError('PUT /moderator/campaigns/1', 409, 'EDIT_CONFLICT');

  await pressButton('Save');
  await pressButton('Load their version');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring meals');
});

it('shows no conflict when a refetch returns its own pending save', async () => {
  await renderEditor();
  mockApi('GET /campaigns/1', buildCampaign({ version: 2 }));
  mockApi('PUT /moderator/campaigns/1', () => new Promise(() => {}));

  await pressButton('Save');
  await act(refetchActiveQueries);

  await waitFor(() => expect(getRequests('GET /campaigns/1')).toHaveLength(2));
  expect(screen.queryByText('Someone else changed this')).toBeNull();
});

it('ends a campaign after confirmation', async () => {
  mockApi('POST /moderator/campaigns/1/end', buildCampaign({ status: 'ended' }));
  await renderEditor();

  await pressButton('End now');
  await pressDialogButton('End now');

  await waitFor(() => expect(getRequests('POST /moderator/campaigns/1/end')).toHaveLength(1));
});
