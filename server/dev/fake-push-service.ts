import type { Transaction } from '../src/db/database.js';
import {
  inboxPushService,
  type PushPayload,
  type PushService,
} from '../src/modules/notifications/push-service.js';

interface PushRecord {
  userId: string;
  payload: PushPayload;
}

/** Delivers to the inbox as production does, and records each send. */
export class FakePushService implements PushService {
  readonly records: PushRecord[] = [];

  async send(userId: string, payload: PushPayload, tx: Transaction): Promise<void> {
    await inboxPushService.send(userId, payload, tx);
    this.records.push({ userId, payload });
  }
}
