import type { ApiClient } from './api-client.js';
import type { TestServer } from './test-server.js';

export interface ItemReference {
  kind: 'report' | 'comment';
  id: string;
}

export function flagItem(user: ApiClient, { kind, id }: ItemReference, reason = 'spam') {
  return user.post(`/${kind}s/${id}/flag`, { reason });
}

/** Flags the item simultaneously as `userCount` new users. */
export async function flagAsNewUsers(server: TestServer, item: ItemReference, userCount: number) {
  const users = await server.createUsers(userCount);
  const responses = await Promise.all(users.map((user) => flagItem(user, item)));
  return { users, responses };
}

export function postAction(moderator: ApiClient, item: ItemReference, action: string, extra = {}) {
  return moderator.post('/moderation/actions', { ...item, action, ...extra });
}

export function blockAuthor(user: ApiClient, item: ItemReference) {
  return user.post('/me/blocks', item);
}
