import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/test-support/render-screen';
import { testDependencies } from '@/test-support/test-dependencies';

it('applies the selected theme to native views', async () => {
  await renderScreen('Settings');
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(testDependencies.setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});
