import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { parseApiUrl } from '@/platform/api-url';
import { deviceDependencies } from '@/platform/device-dependencies';

const dependencies = {
  ...deviceDependencies,
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
};

registerRootComponent(() => createElement(App, { dependencies }));
