import Constants from 'expo-constants';

import { createInboxPush } from '@/api/inbox-push';
import { registerBackgroundWork } from '@/background-work';
import { createDeviceServices } from '@/services/device-services';

import { getDevApiUrl } from './api-url';
import { createFakeBilling } from './fake-billing';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const apiUrl = getDevApiUrl(metroUrl.hostname);

export const isPanelVisible = true;

export const services = createDeviceServices({
  apiUrl,
  contactEmail: 'contact@pepin.example',
  billing: createFakeBilling(apiUrl),
  push: createInboxPush(),
});

registerBackgroundWork(services);
