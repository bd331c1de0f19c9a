import { Appearance, Linking } from 'react-native';

import { deviceDependencies } from './device-dependencies';

jest.mock('react-native-date-picker', () => 'NativeDatePicker');
jest.mock('react-native/Libraries/Utilities/Appearance');

it("opens the app's page in the system settings", async () => {
  await deviceDependencies.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it("sets the color scheme of the system's views", () => {
  deviceDependencies.setNativeColorScheme('dark');

  expect(Appearance.setColorScheme).toHaveBeenCalledWith('dark');
});
