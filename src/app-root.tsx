import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { QueryClientProvider } from '@tanstack/react-query';

import { queryClient } from '@/api/query-client';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { FONT_ASSETS } from '@/ui/fonts';
import { colors } from '@/ui/tokens';

import { initializeApp } from './initialize-app';

// The root layout hides the splash screen.
void preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

interface AppProps {
  services: Services;
  /** Drawn above every screen. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    void initializeApp(services).then(() => setIsInitialized(true));
  }, [services]);

  const isReady = isInitialized && (areFontsLoaded || fontError !== null);
  return (
    <GestureHandlerRootView style={styles.root}>
      {isReady && (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ExpoRoot context={routeContext} />
            {children}
          </QueryClientProvider>
        </ServicesContext>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
