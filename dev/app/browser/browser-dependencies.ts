import { BackHandler, TextInput } from 'react-native';

import type { Dependencies } from '@/lib/dependencies';
import { showToast } from '@/lib/feedback/toast';

import { BrowserDatePicker } from './browser-date-picker';
import { browserPhotoStorage } from './browser-photo-storage';
import { STORAGE_KEYS } from './storage-keys';

// A phone keeps the layout of a covered screen, but the browser's stack sets `display: none`. A list
// would then measure its rows as empty, lose its scroll position and load every page.
const COVERED_SCREEN_CSS = `[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/** Replaces the device modules that throw in a browser. */
export function adaptToBrowser(dependencies: Dependencies): Dependencies {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  document.head.insertAdjacentHTML('beforeend', `<style>${COVERED_SCREEN_CSS}</style>`);

  return {
    ...dependencies,
    apiUrl: localStorage.getItem(STORAGE_KEYS.apiUrl) ?? dependencies.apiUrl,
    tokenStorage: {
      readToken: async () => localStorage.getItem(STORAGE_KEYS.token),
      writeToken: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
      deleteToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
      readSignedOutTokens: async () =>
        JSON.parse(localStorage.getItem(STORAGE_KEYS.signedOutTokens) ?? '[]'),
      writeSignedOutTokens: async (tokens) =>
        localStorage.setItem(STORAGE_KEYS.signedOutTokens, JSON.stringify(tokens)),
    },
    photoPicker: {
      ...dependencies.photoPicker,
      requestPermission: async () => !localStorage.getItem(STORAGE_KEYS.isPhotoAccessDenied),
    },
    photoStorage: browserPhotoStorage,
    openSystemSettings: async () => {
      localStorage.removeItem(STORAGE_KEYS.isPhotoAccessDenied);
      showToast('Photo access is on again.');
    },
    setNativeColorScheme: () => undefined,
    watchUnhandledErrors: (listener) => {
      window.addEventListener('error', ({ error }) => listener(error, 'uncaughtError'));
      window.addEventListener('unhandledrejection', ({ reason }) =>
        listener(reason, 'unhandledRejection'),
      );
    },
    DatePicker: BrowserDatePicker,
  };
}
