import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';

import type { DeviceInfo } from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';

const MAX_VALUE_LENGTH = 100;

function buildValue(...parts: (string | null | undefined)[]): string {
  const value = parts.filter(Boolean).join(' ').slice(0, MAX_VALUE_LENGTH);
  return value || i18n.t('inquiries:device.unknown');
}

/** Read once, at start-up. The device's name is omitted because it often contains its owner's. */
export const DEVICE_INFO: DeviceInfo = {
  model: buildValue(modelName),
  os: buildValue(osName, osVersion),
  appVersion: buildValue(Constants.expoConfig?.version),
};
