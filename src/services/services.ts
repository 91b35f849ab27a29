import type { CrashReporter } from './crash-reporter';
import type { FileSharingService } from './file-sharing';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { SecureStorage } from './secure-storage';

/** Everything that needs a device or a vendor. Each entry point supplies its own set. */
export interface Services {
  apiUrl: string;
  map: MapService;
  location: LocationService;
  secureStorage: SecureStorage;
  fileSharing: FileSharingService;
  crashReporter: CrashReporter;
}
