import { TextInput } from 'react-native';

import type { FileSharingService } from '@/services/file-sharing';
import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';
import { setLanguage } from '@/stores/preferences-store';

import { browserMap } from '../map/browser-map';
import { getDevApiUrl } from './api-url';
import { browserLocation } from './browser-location';
import {
  API_URL_KEY,
  LANGUAGE_EVENT_PREFIX,
  PANEL_HIDDEN_KEY,
  SECURE_STORAGE_PREFIX,
} from './browser-settings';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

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
};

export const isPanelVisible = localStorage.getItem(PANEL_HIDDEN_KEY) === null;

export const services: Services = {
  apiUrl: localStorage.getItem(API_URL_KEY) ?? getDevApiUrl(window.location.hostname),
  map: browserMap,
  location: browserLocation,
  secureStorage: browserSecureStorage,
  fileSharing: browserFileSharing,
  crashReporter: { captureError: (error) => console.error(error) },
};
