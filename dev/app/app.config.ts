import path from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

const storeConfig = getConfig(path.join(__dirname, '../../mobile'), { isPublicConfig: true }).exp;
// Asset paths are relative to the project directory.
const appConfig: ExpoConfig = JSON.parse(
  JSON.stringify(storeConfig).replaceAll('./assets/', '../../mobile/assets/'),
);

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
