import { createSentryCrashReporter } from './crash-reporter';
import { deviceFileSharing } from './file-sharing';
import { createDeviceNotifications } from './local-notifications';
import { deviceLocation } from './location';
import { deviceLocationSession } from './location-session';
import { deviceLockScreen } from './lock-screen';
import { googleMap } from './map';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';

interface DeviceSettings extends Pick<Services, 'apiUrl' | 'contactEmail' | 'billing' | 'push'> {
  sentryDsn?: string;
}

export function createDeviceServices({ sentryDsn, ...settings }: DeviceSettings): Services {
  return {
    ...settings,
    map: googleMap,
    location: deviceLocation,
    secureStorage: deviceSecureStorage,
    fileSharing: deviceFileSharing,
    crashReporter: createSentryCrashReporter(sentryDsn),
    notifications: createDeviceNotifications(),
    lockScreen: deviceLockScreen,
    locationSession: deviceLocationSession,
  };
}
