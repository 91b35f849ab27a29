import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

import { getDevApiUrl } from './api-url';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

export const isPanelVisible = true;

export const services: Services = {
  ...createDeviceServices({ apiUrl: getDevApiUrl(metroUrl.hostname) }),
};
