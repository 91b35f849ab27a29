import type { Transaction } from '../../db/database.js';
import { notifications } from '../../db/schema/notifications.js';
import type { Comment } from '../comments/comment-schemas.js';

/** Ids only, so that a comment hidden or deleted later leaves no copy behind. */
export interface PushPayload {
  kind: Comment['kind'];
  reportId: string;
  commentId: string;
}

export interface PushService {
  /** `tx` stores the comment. It can be rolled back or run again, so write only through it. */
  send(userId: string, payload: PushPayload, tx: Transaction): Promise<void>;
}

/** Needs no vendor: the app polls the inbox and raises a local notification. */
export const inboxPushService: PushService = {
  async send(userId, { commentId }, tx) {
    await tx.insert(notifications).values({ userId, commentId });
  },
};
