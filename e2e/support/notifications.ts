import type { Page } from '@playwright/test';

import type { LockScreenDeparture } from '@/services/lock-screen';

import type { StoredNotification } from '../../dev/services/browser-notifications';
import {
  LOCK_SCREEN_KEY,
  NOTIFICATION_OPEN_EVENT,
  NOTIFICATION_PERMISSION_KEY,
  NOTIFICATIONS_KEY,
} from '../../dev/services/browser-settings';

function readList<Item>(page: Page, storageKey: string): Promise<Item[]> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), storageKey);
}

/** The pending and delivered notifications of the browser's stand-in. */
export function listNotifications(page: Page) {
  return readList<StoredNotification>(page, NOTIFICATIONS_KEY);
}

export function listLockScreenDepartures(page: Page) {
  return readList<LockScreenDeparture>(page, LOCK_SCREEN_KEY);
}

export function grantNotifications(page: Page) {
  return page.evaluate((key) => localStorage.setItem(key, 'granted'), NOTIFICATION_PERMISSION_KEY);
}

export function tapNotification(page: Page, { path }: StoredNotification) {
  return page.evaluate(
    ({ type, detail }) => window.dispatchEvent(new CustomEvent(type, { detail })),
    { type: NOTIFICATION_OPEN_EVENT, detail: path },
  );
}
