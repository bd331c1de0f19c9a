import path from 'node:path';

import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { ModeratorTrialEvent } from '@/lib/api/generated/types.gen';

import { confirmAction } from './support/dialogs';
import { expect, test as baseTest } from './support/fixtures';
import { createPet, type Member, MODERATOR_EMAIL } from './support/members';

const SECONDS_PER_DAY = 24 * 60 * 60;
const OPEN_EVENT_TITLE = 'Try Tumble Duck & Pumpkin Stew';

async function applyToEvent(member: Member, eventId: string): Promise<void> {
  const pet = await createPet(member);
  await member.post(`/trials/${eventId}/apply`, { petId: pet.id });
}

// The clock moves only through the past. A future time would let the jobs draw the sample events
// and expire the sample wins, which other tests read.
const test = baseTest.extend<{ wonEvent: ModeratorTrialEvent }>({
  /** Signs in a winner whose review is due at the real time, and sets the clock 13 days back. */
  wonEvent: async ({ signIn, createMember, setClockOffset }, use) => {
    const winner = await signIn();
    const moderator = await createMember(MODERATOR_EMAIL);
    await setClockOffset(-16 * SECONDS_PER_DAY);
    const announceAt = new Date(Date.now() - 14 * SECONDS_PER_DAY * 1000);
    const event = await moderator.post<ModeratorTrialEvent>('/moderator/trials', {
      productId: '30',
      title: 'Chew time with Zoomkin',
      slots: 1,
      weekStart: format(startOfISOWeek(addDays(announceAt, -7)), 'yyyy-MM-dd'),
      applyUntil: addDays(announceAt, -1),
      announceAt,
    });
    await moderator.post(`/moderator/trials/${event.id}/publish`, { version: event.version });
    await applyToEvent(winner, event.id);
    await setClockOffset(-14.5 * SECONDS_PER_DAY);
    await moderator.post(`/moderator/trials/${event.id}/draw`);
    await setClockOffset(-13 * SECONDS_PER_DAY);
    await use(event);
  },
});

test('acceptance check 11: a missed review is overdue and disables Apply on the next event', async ({
  page,
  wonEvent,
  setClockOffset,
}) => {
  const applicationCard = page.getByTestId('application-card').filter({ hasText: wonEvent.title });
  await page.goto('/my-trials');
  await expect(applicationCard.getByText('Selected')).toBeVisible();

  await setClockOffset(0);

  await page.reload();
  await expect(applicationCard.getByText('Overdue')).toBeVisible();
  await page.goto('/trials');
  await page.getByRole('button', { name: OPEN_EVENT_TITLE }).click();
  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeDisabled();
  await expect(page.getByText('you’re sitting out 4 more trials')).toBeVisible();
});

test('a member applies and then withdraws', async ({ page, signIn }) => {
  await createPet(await signIn());
  await page.goto('/trials');
  await page.getByRole('button', { name: OPEN_EVENT_TITLE }).click();

  await page.getByRole('button', { name: 'Apply with Mochi' }).click();
  await page.getByLabel('Message (optional)').fill('Mochi has never tried duck.');
  await page.getByRole('button', { name: 'Send application' }).click();
  await expect(page.getByText('Mochi is in the draw')).toBeVisible();

  await page.getByRole('button', { name: 'Withdraw application' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Apply with Mochi' })).toBeEnabled();
});

test('a winner enters a delivery address that a moderator reads', async ({
  page,
  wonEvent,
  signIn,
}) => {
  await page.goto('/my-trials');
  await page.getByRole('button', { name: 'Add address' }).click();
  await page.getByLabel('Full name').fill('Sam Rivera');
  await page.getByLabel('Street address').fill('18 Maple Lane');
  await page.getByLabel('City').fill('Portland');
  await page.getByLabel('ZIP or postal code').fill('97205');
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByText('We’ll send it to 18 Maple Lane, Portland.')).toBeVisible();

  await signIn(MODERATOR_EMAIL);
  await page.goto(`/moderator/trials/${wonEvent.id}`);

  await expect(page.getByTestId('applicant-card')).toContainText('18 Maple Lane');
});

test('a review completes the trial for 100 points', async ({ page, wonEvent }) => {
  await page.goto(`/trials/${wonEvent.id}`);
  await page.getByRole('button', { name: 'Write review' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('combobox').selectOption('oneToFourWeeks');
  await page.getByRole('textbox').fill('Two weeks of daily chewing, and hardly a mark on it.');
  await page.getByRole('button', { name: 'Post review · earn 100 points' }).click();

  await expect(page.getByText('Thanks for your review', { exact: true })).toBeVisible();
});

test('a moderator creates, publishes and draws an event', async ({
  page,
  signIn,
  createMember,
  setClockOffset,
}) => {
  async function setTime(time: Date): Promise<void> {
    await setClockOffset((time.getTime() - Date.now()) / 1000);
    await page.clock.setSystemTime(time);
  }
  const weekStart = format(startOfISOWeek(addDays(new Date(), -28)), 'yyyy-MM-dd');
  const mondayMorning = new Date(`${weekStart}T06:00:00Z`);
  const applicant = await createMember();
  await signIn(MODERATOR_EMAIL);
  await setTime(mondayMorning);

  await page.goto('/moderator/trials');
  await page.getByRole('button', { name: 'New trial' }).click();
  await page.getByRole('button', { name: 'Product,' }).click();
  await page.getByRole('searchbox').fill('oakbarn chicken oat everyday');
  await page.getByRole('button', { name: 'Chicken & Oat Everyday' }).click();
  await page.getByRole('radio', { name: 'This week' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await confirmAction(page, 'Publish');
  await expect(page.getByRole('button', { name: 'Draw winners' })).toBeDisabled();

  await applyToEvent(applicant, path.basename(page.url()));
  await setTime(addDays(mondayMorning, 7));
  await page.reload();
  await page.getByRole('button', { name: 'Draw winners' }).click();
  await page.getByRole('button', { name: 'Draw', exact: true }).click();

  const applicantCard = page.getByTestId('applicant-card');
  await expect(applicantCard).toContainText('Selected');
  await expect(applicantCard).toContainText(applicant.account.nickname);
});
