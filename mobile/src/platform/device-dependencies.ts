import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { Dependencies } from '@/lib/dependencies';

import { AdSlot } from './ad-slot';
import { DatePicker } from './date-picker';
import { photoPicker } from './photo-picker';
import { photoStorage } from './photo-storage';
import { tokenStorage } from './token-storage';
import { watchUnhandledErrors } from './unhandled-errors';

export const deviceDependencies: Omit<Dependencies, 'apiUrl'> = {
  tokenStorage,
  photoPicker,
  photoStorage,
  openSystemSettings: openSettings,
  setNativeColorScheme: Appearance.setColorScheme,
  watchUnhandledErrors,
  DatePicker,
  AdSlot,
};
