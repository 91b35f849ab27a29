import { TextInput } from 'react-native';

import { createInboxPush } from '@/api/inbox-push';
import type { FileSharingService } from '@/services/file-sharing';
import type { LockScreenService } from '@/services/lock-screen';
import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';
import { setLanguage } from '@/stores/preferences-store';

import { browserMap } from '../map/browser-map';
import { getDevApiUrl } from './api-url';
import { browserLocation } from './browser-location';
import { createBrowserNotifications } from './browser-notifications';
import {
  API_URL_KEY,
  LANGUAGE_EVENT_PREFIX,
  LOCK_SCREEN_KEY,
  PANEL_HIDDEN_KEY,
  SECURE_STORAGE_PREFIX,
} from './browser-settings';
import { createFakeBilling } from './fake-billing';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A field draws its own focus border, and a phone adds no outline to it.
const fieldStyle = document.createElement('style');
fieldStyle.textContent = 'input, textarea { outline: none }';
document.head.append(fieldStyle);

for (const language of ['fr', 'en'] as const) {
  window.addEventListener(LANGUAGE_EVENT_PREFIX + language, () => setLanguage(language));
}

const browserSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(SECURE_STORAGE_PREFIX + key)),
  setItem(key, value) {
    localStorage.setItem(SECURE_STORAGE_PREFIX + key, value);
    return Promise.resolve();
  },
  removeItem(key) {
    localStorage.removeItem(SECURE_STORAGE_PREFIX + key);
    return Promise.resolve();
  },
};

const browserFileSharing: FileSharingService = {
  shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
  // A download belongs to the browser, not to the app.
  deleteSharedFiles: () => undefined,
};

const browserLockScreen: LockScreenService = {
  setDepartures(departures) {
    localStorage.setItem(LOCK_SCREEN_KEY, JSON.stringify(departures));
    return Promise.resolve();
  },
};

const apiUrl = localStorage.getItem(API_URL_KEY) ?? getDevApiUrl(window.location.hostname);

export const isPanelVisible = localStorage.getItem(PANEL_HIDDEN_KEY) === null;

export const services: Services = {
  apiUrl,
  contactEmail: 'contact@pepin.example',
  map: browserMap,
  location: browserLocation,
  secureStorage: browserSecureStorage,
  fileSharing: browserFileSharing,
  crashReporter: { captureError: (error) => console.error(error) },
  notifications: createBrowserNotifications(),
  lockScreen: browserLockScreen,
  // A page keeps running without a location session.
  locationSession: { start: () => Promise.resolve(), stop: () => Promise.resolve() },
  billing: createFakeBilling(apiUrl),
  push: createInboxPush(),
};
