import { addPhoto, pickDate } from './support/device';
import { createCampaign, earn150Points } from './support/donations';
import { expect, test } from './support/fixtures';
import { openWithLiveUpdates } from './support/live-updates';
import { MODERATOR_EMAIL } from './support/members';

test('acceptance check 7: a donation of 200 from a balance of 150 is refused', async ({
  page,
  signIn,
}) => {
  const member = await signIn();
  await earn150Points(member);
  await page.goto('/points');

  await page.getByRole('button', { name: 'Donate points' }).click();
  await page.getByRole('button', { name: 'Give 100 more' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toContainText('Not enough points. You have 150');
  expect(await member.get('/points')).toMatchObject({ balance: 150, donatedPoints: 0 });
});

test('a member donates after confirming, and is thanked', async ({ page, signIn }) => {
  const member = await signIn();
  await earn150Points(member);
  await page.goto(`/campaigns/${(await createCampaign()).id}`);

  await page.getByRole('button', { name: 'Donate points' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Donate 100 points' }).click();

  await expect(page.getByText('You gave 100 points to Birch Hill Shelter.')).toBeVisible();
  expect(await member.get('/points')).toMatchObject({ balance: 50, donatedPoints: 100 });
});

test('campaign progress follows a donation by another member', async ({ page, createMember }) => {
  const campaign = await createCampaign();
  const donor = await createMember();
  await earn150Points(donor);
  await openWithLiveUpdates(page, `/campaigns/${campaign.id}`);

  await donor.post('/donations', { campaignId: campaign.id, amount: 100 });

  await expect(page.getByText('100 of 1,000 points')).toBeVisible();
});

test('a moderator publishes a campaign with a photo', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator/campaigns');

  await page.getByRole('button', { name: 'New campaign' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('A roof for the cattery');
  await page.getByRole('textbox', { name: 'Shelter name' }).fill('Birch Hill Shelter');
  await page.getByRole('textbox', { name: 'About the shelter' }).fill('Home to 30 cats.');
  await page.getByRole('textbox', { name: 'Goal' }).fill('20000');
  await pickDate(page, 'Ends', '2099-01-06T18:00');
  await addPhoto(page);
  await page.getByRole('button', { name: 'Publish campaign' }).click();

  await expect(page.getByRole('button', { name: 'A roof for the cattery' })).toContainText(
    '0 of 20,000 points',
  );
});
