import { DarkTheme, Redirect, Stack, ThemeProvider } from 'expo-router';
import type { NativeStackNavigationOptions, Theme } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { usePreferencesStore } from '@/stores/preferences-store';
import { ToastHost } from '@/ui/toast-host';
import { colors } from '@/ui/tokens';

import { BackgroundWatchers } from './background-watchers';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.surface },
};

const PAGE_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

interface OnboardingGuardProps {
  routeName: string;
  children: ReactElement;
}

function OnboardingGuard({ routeName, children }: OnboardingGuardProps): ReactElement {
  const hasNetwork = usePreferencesStore((state) => state.networkId !== null);
  return hasNetwork || routeName === 'onboarding' ? children : <Redirect href="/onboarding" />;
}

export function RootLayout(): ReactElement {
  const hasNetwork = usePreferencesStore((state) => state.networkId !== null);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('sheets/') ? SHEET_OPTIONS : PAGE_OPTIONS
        }
        screenLayout={({ route, children }) => (
          <OnboardingGuard routeName={route.name}>{children}</OnboardingGuard>
        )}
      />
      {hasNetwork && <BackgroundWatchers />}
      <ToastHost />
    </ThemeProvider>
  );
}
