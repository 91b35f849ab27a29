import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app-root';

import { DevPanel } from './panel/dev-panel';
import { createSimulatedLocation, useSimulationStore } from './services/simulated-location';

// A dynamic import keeps react-native-maps and the other native modules out of the browser.
const platformModule =
  Platform.OS === 'web'
    ? import('./services/browser-services')
    : import('./services/phone-services');

const PlatformApp = lazy(async () => {
  const platform = await platformModule;
  await useSimulationStore.persist.rehydrate();
  const location = createSimulatedLocation(platform.services.location);
  const services = { ...platform.services, location };
  return {
    default: () => <App services={services}>{platform.isPanelVisible && <DevPanel />}</App>,
  };
});

function DevApp(): ReactElement {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
