import { createSentryCrashReporter } from './crash-reporter';
import { deviceFileSharing } from './file-sharing';
import { deviceLocation } from './location';
import { googleMap } from './map';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';

interface DeviceSettings {
  apiUrl: string;
  sentryDsn?: string;
}

export function createDeviceServices({ apiUrl, sentryDsn }: DeviceSettings): Services {
  return {
    apiUrl,
    map: googleMap,
    location: deviceLocation,
    secureStorage: deviceSecureStorage,
    fileSharing: deviceFileSharing,
    crashReporter: createSentryCrashReporter(sentryDsn),
  };
}
