import { DarkTheme, Redirect, Stack, ThemeProvider } from 'expo-router';
import type { Theme } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { usePreferencesStore } from '@/stores/preferences-store';
import { ToastHost } from '@/ui/toast-host';
import { colors } from '@/ui/tokens';

import { BackgroundWatchers } from './background-watchers';
import { getScreenOptions } from './screen-options';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.surface },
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
        screenOptions={({ route, navigation }) =>
          getScreenOptions(route, navigation.getState().routes)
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
