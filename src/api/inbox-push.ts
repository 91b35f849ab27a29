import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';

import type { PushMessage, PushService } from '@/services/push';
import { useSessionStore } from '@/stores/session-store';

import { fetchInbox, storeInboxSummary } from './inbox';

const POLL_INTERVAL_MS = 4_000;
const STORAGE_KEY_PREFIX = 'pepin-delivered-notification-';
/** A longer backlog, as on a new phone, stays in the inbox without a notification each. */
const MAX_MESSAGES_PER_POLL = 5;

function getUserId(): string | undefined {
  return useSessionStore.getState().session?.userId;
}

async function deliverNewMessages(deliver: (message: PushMessage) => Promise<void>): Promise<void> {
  const userId = getUserId();
  if (userId === undefined) {
    return;
  }
  const storageKey = STORAGE_KEY_PREFIX + userId;
  const deliveredId = Number(await AsyncStorage.getItem(storageKey));
  // The next poll repeats a failed request.
  const inbox = await fetchInbox({ after: deliveredId }).catch(() => undefined);
  if (inbox === undefined || getUserId() !== userId) {
    return;
  }
  const unreadItems = inbox.items.filter(({ isRead }) => !isRead);
  for (const item of unreadItems.slice(0, MAX_MESSAGES_PER_POLL).reverse()) {
    await deliver(item);
  }
  const latestId = inbox.items[0]?.id ?? deliveredId;
  if (latestId !== deliveredId) {
    await AsyncStorage.setItem(storageKey, String(latestId));
  }
  storeInboxSummary({ unreadCount: inbox.unreadCount, latestId });
}

/** The PushService of a build with no vendor: it polls the server's inbox. */
export function createInboxPush(): PushService {
  let listener: ((message: PushMessage) => Promise<void>) | undefined;
  let runningPoll: Promise<void> | undefined;

  async function fetchPending(): Promise<void> {
    if (listener === undefined) {
      return;
    }
    // Overlapping polls would read the same delivered id, and deliver a message twice.
    runningPoll ??= deliverNewMessages(listener).finally(() => {
      runningPoll = undefined;
    });
    await runningPoll;
  }

  function pollInForeground(): void {
    if (focusManager.isFocused()) {
      void fetchPending();
    }
  }

  return {
    register() {
      pollInForeground();
      const timer = setInterval(pollInForeground, POLL_INTERVAL_MS);
      const unsubscribe = focusManager.subscribe(pollInForeground);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    onReceive(newListener) {
      listener = newListener;
    },
    fetchPending,
  };
}
