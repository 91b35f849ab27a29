import type { Services } from '@/services/services';

import { translateInbox } from './inbox.i18n';

/** Raises a local notification for each push message. A tap opens the thread. */
export function presentPushMessages({ push, notifications, crashReporter }: Services): void {
  push.onReceive(({ id, kind, reportId, author, text }) =>
    notifications
      .present({
        id: `reply-${id}`,
        channel: 'replies',
        title: translateInbox(`kind.${kind}`, { name: author.displayName }),
        body: text,
        path: `/reports/${reportId}`,
      })
      .catch(crashReporter.captureError),
  );
}
