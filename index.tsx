import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app-root';
import { createDeviceServices } from '@/services/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl === undefined) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');
}

const services = createDeviceServices({ apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
