import { createURL } from 'expo-linking';

import { liveActivityModule } from '../../modules/live-activity';
import type { DepartureRecord } from '../../modules/live-activity';
import { translateChannelName } from './notification-channels.i18n';

export interface LockScreenDeparture extends Omit<DepartureRecord, 'url'> {
  /** The route that a tap opens. */
  path: string;
}

export interface LockScreenService {
  /** Shows these departures and removes all others. */
  setDepartures: (departures: LockScreenDeparture[]) => Promise<void>;
}

export const deviceLockScreen: LockScreenService = {
  setDepartures: (departures) =>
    liveActivityModule.setDepartures(
      // createURL(path) would percent-encode the path a second time.
      departures.map(({ path, ...record }) => ({ ...record, url: createURL('') + path })),
      translateChannelName('lockScreen'),
    ),
};
