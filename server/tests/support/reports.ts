import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { CoreContext } from '../../src/context.js';
import { reports } from '../../src/db/schema/reports.js';
import type { ApiClient } from './api-client.js';

/** A valid body for POST /reports, at Bellecour in Lyon. The network needs an imported feed. */
export function buildNewReport(overrides = {}) {
  return {
    id: randomUUID(),
    networkId: 'lyon',
    type: 'delay',
    lineIds: [],
    lat: 45.7578,
    lng: 4.832,
    accuracyM: 15,
    ...overrides,
  };
}

export function postReport(author: ApiClient, overrides = {}) {
  return author.post('/reports', buildNewReport(overrides));
}

export async function createReport(author: ApiClient, overrides = {}) {
  const response = await postReport(author, overrides);
  if (response.status !== 201) {
    throw new Error(`POST /reports answered ${response.status} ${response.errorCode}`);
  }
  return response.body;
}

export async function listReportIds(client: ApiClient, query = 'network=lyon') {
  const { body } = await client.get(`/reports?${query}`);
  return body.items.map((report) => report.id);
}

export async function listStoredReportIds({ db }: CoreContext, userId: string) {
  const rows = await db.select().from(reports).where(eq(reports.userId, userId));
  return rows.map((row) => row.id);
}

export async function getReport(viewer: ApiClient, reportId: string) {
  return (await viewer.get(`/reports/${reportId}`)).body;
}

export function thankReport(user: ApiClient, reportId: string) {
  return user.post(`/reports/${reportId}/thank`);
}
