import type { BillingService } from './billing';
import type { CrashReporter } from './crash-reporter';
import type { FileSharingService } from './file-sharing';
import type { LocalNotificationService } from './local-notifications';
import type { LocationService } from './location';
import type { LocationSessionService } from './location-session';
import type { LockScreenService } from './lock-screen';
import type { MapService } from './map';
import type { PushService } from './push';
import type { SecureStorage } from './secure-storage';

/** Everything that needs a device or a vendor. Each entry point supplies its own set. */
export interface Services {
  apiUrl: string;
  contactEmail: string;
  map: MapService;
  location: LocationService;
  secureStorage: SecureStorage;
  fileSharing: FileSharingService;
  crashReporter: CrashReporter;
  notifications: LocalNotificationService;
  lockScreen: LockScreenService;
  locationSession: LocationSessionService;
  billing: BillingService;
  push: PushService;
}
