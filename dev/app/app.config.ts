import type { ExpoConfig } from 'expo/config';

import { buildAppConfig } from '../../mobile/app.config.ts';

const appConfig = buildAppConfig('../../mobile/assets');

// The identifiers differ, so that this build installs beside the store build.
const devConfig: ExpoConfig = {
  ...appConfig,
  name: `${appConfig.name} Dev`,
  platforms: ['ios', 'android', 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios?.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appConfig.android?.package}.dev` },
  web: { output: 'single' },
};

export default devConfig;
