import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/schemas';

import type { ApiClient } from './api-client';

type NewReport = Schemas['NewReport'];

export const BELLECOUR = { lat: 45.7578, lng: 4.8335 };

/** The default is a delay on line A at Bellecour. */
export function createReportAs(author: ApiClient, overrides: Partial<NewReport> = {}) {
  return author.post<Schemas['ReportDetail']>('/reports', {
    id: randomUUID(),
    networkId: 'lyon',
    type: 'delay',
    lineIds: ['lyon-metro-a'],
    stopId: 'lyon-bellecour',
    ...BELLECOUR,
    accuracyM: 15,
    ...overrides,
  });
}

/** Files a report as a new rider, so that no rate limit applies. */
export async function createReport(api: ApiClient, overrides: Partial<NewReport> = {}) {
  return createReportAs(await api.signIn(), overrides);
}
