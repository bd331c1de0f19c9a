import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { pressButton } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';
import { buildTrialEvent } from '@/test-support/trial-builders';

describe.each(['Trials', 'Home'] as const)('trial events on %s', (routeName) => {
  beforeEach(() => {
    const event = buildTrialEvent({ applyUntil: addDays(new Date(), 3).toISOString() });
    mockApi('GET /trials', {
      items: [{ ...event, applicationStatus: 'applied' }],
      nextCursor: null,
    });
  });

  it('shows the deadline, the counts and the application status', async () => {
    await renderScreen(routeName);

    expect(await screen.findByText('Ends in 3 days')).toBeOnTheScreen();
    expect(screen.getByText('20 spots · 143 applied')).toBeOnTheScreen();
    expect(screen.getByText('Applied')).toBeOnTheScreen();
  });

  it('opens an event', async () => {
    await renderScreen(routeName);

    await pressButton(/Try Northpaw Salmon/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Trial', params: { eventId: '7' } });
  });

  it('shows the empty state', async () => {
    mockApi('GET /trials', { items: [], nextCursor: null });
    await renderScreen(routeName);

    expect(await screen.findByText('No trials right now')).toBeOnTheScreen();
  });
});
