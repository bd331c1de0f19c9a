import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app';
import type { Dependencies } from '@/lib/dependencies';
import { parseApiUrl } from '@/platform/api-url';
import { deviceDependencies } from '@/platform/device-dependencies';

import { adaptToBrowser } from './browser/browser-dependencies';
import { StaticAdSlot } from './static-ad-slot';
import { TestLogins } from './test-logins';

// A phone reaches the dev API on the host that serves its bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

const phoneDependencies: Dependencies = {
  ...deviceDependencies,
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:8000`),
  AdSlot: StaticAdSlot,
  SignInFooter: TestLogins,
};

const dependencies = Platform.OS === 'web' ? adaptToBrowser(phoneDependencies) : phoneDependencies;

registerRootComponent(() => createElement(App, { dependencies }));
