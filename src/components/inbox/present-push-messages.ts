import type { LocalNotificationService } from '@/services/local-notifications';
import type { PushMessage } from '@/services/push';
import type { Services } from '@/services/services';

import { translateInbox } from './inbox.i18n';

async function presentMessage(
  notifications: LocalNotificationService,
  { id, kind, reportId, author, text }: PushMessage,
): Promise<void> {
  if ((await notifications.getPermission()) === 'granted') {
    await notifications.present({
      id: `reply-${id}`,
      channel: 'replies',
      title: translateInbox(`kind.${kind}`, { name: author.displayName }),
      body: text,
      path: `/reports/${reportId}`,
    });
  }
}

/** Raises a local notification for each push message. A tap opens the thread. */
export function presentPushMessages({ push, notifications, crashReporter }: Services): void {
  push.onReceive((message) =>
    presentMessage(notifications, message).catch(crashReporter.captureError),
  );
}
