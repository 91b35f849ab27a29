import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { serverBilling } from '@/api/server-billing';
import { App } from '@/app-root';
import { registerBackgroundWork } from '@/background-work';
import { createDeviceServices } from '@/services/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl === undefined) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');
}

const services = createDeviceServices({
  apiUrl,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  billing: serverBilling,
});
registerBackgroundWork(services);

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
