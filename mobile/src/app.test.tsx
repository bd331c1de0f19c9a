import { render, screen } from '@testing-library/react-native';

import { testDependencies } from '@/test-support/test-dependencies';

import { App } from './app';

async function mountApp(): Promise<void> {
  render(<App dependencies={testDependencies} />);
  await screen.findByRole('tab', { name: 'Home', selected: true });
}

it('initializes once when it is mounted twice in one runtime', async () => {
  await mountApp();
  screen.unmount();
  await mountApp();

  expect(testDependencies.watchUnhandledErrors).toHaveBeenCalledTimes(1);
});
