import { screen } from '@testing-library/react-native';

import type { ModeratorTrialEvent, TrialApplicationDetail } from '@/lib/api/generated/types.gen';
import { buildAccount } from '@/test-support/builders';
import { pressButton, pressDialogButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { getCurrentRoute, PREVIOUS_ROUTE_NAME, renderScreen } from '@/test-support/render-screen';
import {
  buildMarchTimestamp,
  buildModeratorTrialEvent,
  buildTrialApplicant,
  buildWonApplication,
  DELIVERY_ADDRESS,
} from '@/test-support/trial-builders';

async function renderEvent(
  overrides: Partial<ModeratorTrialEvent>,
  applications: TrialApplicationDetail[] = [],
) {
  mockApi('GET /moderator/trials/7', buildModeratorTrialEvent(overrides));
  mockApi('GET /moderator/trials/7/applications', {
    items: applications.map(buildTrialApplicant),
    nextCursor: null,
  });
  await renderScreen('ModeratorTrial', {
    params: { eventId: '7' },
    account: buildAccount({ role: 'moderator' }),
  });
}

describe('ModeratorTrialScreen', () => {
  it('publishes the displayed version of a draft', async () => {
    mockApi('POST /moderator/trials/7/publish', buildModeratorTrialEvent());
    await renderEvent({ status: 'draft', version: 4 });

    await pressButton('Publish');
    await pressDialogButton('Publish');

    expect(await screen.findByText('Trial published.')).toBeOnTheScreen();
    expect(getRequests('POST /moderator/trials/7/publish')[0]?.body).toEqual({ version: 4 });
  });

  it('closes after deleting an event without applicants', async () => {
    mockApi('DELETE /moderator/trials/7');
    await renderEvent({ applicantCount: 0 });

    await pressButton('Delete trial');
    await pressButton('Delete');

    expect(await screen.findByText('Trial deleted.')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME);
  });

  it('disables the draw while the event is open', async () => {
    await renderEvent({ status: 'open' });

    expect(await screen.findByRole('button', { name: 'Draw winners' })).toBeDisabled();
  });

  it('draws only after confirmation', async () => {
    mockApi('POST /moderator/trials/7/draw', buildModeratorTrialEvent({ winnerCount: 20 }));
    await renderEvent({ status: 'drawing' });

    await pressButton('Draw winners');
    expect(getRequests('POST /moderator/trials/7/draw')).toHaveLength(0);
    await pressButton('Draw');

    expect(await screen.findByText('20 winners drawn.')).toBeOnTheScreen();
  });

  it('shows the address of a winner', async () => {
    await renderEvent({ status: 'announced', winnerCount: 1 }, [
      buildWonApplication({ deliveryAddress: DELIVERY_ADDRESS }),
    ]);

    expect(
      await screen.findByText('Sam Rivera\n18 Maple Lane\nPortland, OR 97205'),
    ).toBeOnTheScreen();
  });

  it('extends the displayed due date after confirmation', async () => {
    const route = 'POST /moderator/trial-applications/30/extend';
    mockApi(route, buildTrialApplicant(buildWonApplication()));
    await renderEvent({ status: 'announced', winnerCount: 1 }, [buildWonApplication()]);

    await pressButton('Extend');
    await pressButton(/7 more days/);
    await pressDialogButton('Extend');

    expect(await screen.findByText('Due date extended.')).toBeOnTheScreen();
    expect(getRequests(route)[0]?.body).toEqual({
      reviewDueAt: buildMarchTimestamp(23),
      dayCount: 7,
    });
  });
});
