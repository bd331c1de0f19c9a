import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParamList } from '@/constants/routes';

import type { ScreenDefinition } from './define-screen';
import { FORM_SCREENS, FULL_SCREENS, TAB_SCREENS } from './screens';

function getPathsByName(screens: ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

const tabConfigs = Object.entries(TAB_SCREENS).map(([rootName, screens]) => [
  `${rootName}Tab`,
  { initialRouteName: rootName, screens: getPathsByName(screens) },
]);

// Each `initialRouteName` puts a screen below the linked one, so that Back stays in the app.
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['sniffwell://'],
  // The default drops the link that launched the app if reading it takes more than 150 ms.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabConfigs) },
      ...getPathsByName([...FULL_SCREENS, ...FORM_SCREENS]),
    },
  },
};
