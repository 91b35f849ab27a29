import type { ApiClient } from './api-client';

export const MODERATOR_EMAIL = 'moderator@pepin.test';

export async function flagReport(api: ApiClient, reportId: string, userCount: number) {
  for (let index = 0; index < userCount; index += 1) {
    await (await api.signIn()).post(`/reports/${reportId}/flag`, { reason: 'spam' });
  }
}
