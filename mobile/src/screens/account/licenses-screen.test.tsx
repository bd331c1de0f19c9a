import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test-support/form-actions';
import { renderScreen } from '@/test-support/render-screen';

it('shows the license text of a bundled asset', async () => {
  await renderScreen('Licenses');
  await pressButton(/fluent-emoji-3d/);

  expect(await screen.findByText(/Copyright \(c\) Microsoft Corporation/)).toBeOnTheScreen();
});
