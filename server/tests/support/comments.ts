import type { ApiClient } from './api-client.js';

export function postComment(author: ApiClient, reportId: string, overrides = {}) {
  return author.post(`/reports/${reportId}/comments`, { text: 'Toujours à quai', ...overrides });
}

export async function createComment(author: ApiClient, reportId: string, overrides = {}) {
  const response = await postComment(author, reportId, overrides);
  if (response.status !== 201) {
    throw new Error(`POST comments answered ${response.status} ${response.errorCode}`);
  }
  return response.body;
}

export async function listComments(viewer: ApiClient, reportId: string) {
  return (await viewer.get(`/reports/${reportId}/comments`)).body.items;
}
