import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createInboxPush } from '@/api/inbox-push';
import { serverBilling } from '@/api/server-billing';
import { App } from '@/app-root';
import { registerBackgroundWork } from '@/background-work';
import { createDeviceServices } from '@/services/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
if (apiUrl === undefined || contactEmail === undefined) {
  throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_CONTACT_EMAIL must be set at build time');
}

const services = createDeviceServices({
  apiUrl,
  contactEmail,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  billing: serverBilling,
  push: createInboxPush(),
});
registerBackgroundWork(services);

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
