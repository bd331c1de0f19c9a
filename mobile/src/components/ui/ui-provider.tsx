import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import pretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import pretendardSemiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { type ReactNode, useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { COLORS } from '@/constants/colors';
import { FONT_FAMILY } from '@/constants/typography';
import { usePreferredColorScheme } from '@/hooks/use-preferred-color-scheme';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { getDependencies } from '@/lib/dependencies';
import { useThemeStore } from '@/lib/theme/theme-store';

import { ConfirmDialog } from './confirm-dialog';
import { SheetHost } from './sheet-host';
import { ToastHost } from './toast-host';

const FONT_SOURCES = {
  [FONT_FAMILY.regular]: pretendardRegular,
  [FONT_FAMILY.semibold]: pretendardSemiBold,
  [FONT_FAMILY.bold]: pretendardBold,
};

void SplashScreen.preventAutoHideAsync();

/** Provides the theme, fonts, keyboard events, and the hosts of sheets, dialogs and toasts. */
export function UiProvider({ children }: { children: ReactNode }) {
  const colorScheme = usePreferredColorScheme();
  const themePreference = useThemeStore((state) => state.themePreference);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the app starts with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  useEffect(() => {
    const { setNativeColorScheme } = getDependencies();
    setNativeColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  if (!isReady) return null;
  return (
    <ColorSchemeContext value={colorScheme}>
      <KeyboardProvider>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <SheetHost>{children}</SheetHost>
        <ConfirmDialog />
        <ToastHost />
      </KeyboardProvider>
    </ColorSchemeContext>
  );
}
