import { describe, expect, it } from 'vitest';

import { BELLECOUR, useReportServer } from '../support/report-server.js';
import { createReport, listReportIds } from '../support/reports.js';

const { server, users } = useReportServer();

describe('GET /reports', () => {
  it.each([
    [1799, true],
    [1800, false],
  ])('%i s after a delay report, lists it: %s', async (seconds, isListed) => {
    const report = await createReport(users.author);
    await listReportIds(server.api);

    server.clock.advance({ seconds });

    expect((await listReportIds(server.api)).includes(report.id)).toBe(isListed);
  });

  it('lists the newest report first', async () => {
    server.clock.advance({ hours: 1 });
    const newer = await createReport(users.author);
    const older = await createReport(users.otherUser, { ageMs: 1000 });

    expect(await listReportIds(server.api)).toEqual([newer.id, older.id]);
  });

  it('keeps only the reports inside bbox', async () => {
    const inside = await createReport(users.author, { lat: 45.71, lng: 4.81 });
    await createReport(users.otherUser, { lat: 45.73, lng: 4.81 });

    const reportIds = await listReportIds(server.api, 'network=lyon&bbox=4.8,45.7,4.82,45.72');

    expect(reportIds).toEqual([inside.id]);
  });

  it('leaves out the reports of other networks', async () => {
    await createReport(users.author);

    expect(await listReportIds(server.api, 'network=nice')).toEqual([]);
  });

  it('carries no author', async () => {
    await createReport(users.author, { stopId: BELLECOUR });

    const { body } = await server.api.get('/reports?network=lyon');

    expect(JSON.stringify(body)).not.toMatch(new RegExp(`${users.author.id}|author|Voyageur`));
  });

  it('answers 304 while nothing has changed', async () => {
    const etag = (await server.api.get('/reports?network=lyon')).headers.get('ETag');

    const response = await server.api.get('/reports?network=lyon', { 'If-None-Match': etag });

    expect(response.status).toBe(304);
  });

  it('answers 200 to an ETag from before a new report', async () => {
    const etag = (await server.api.get('/reports?network=lyon')).headers.get('ETag');
    await createReport(users.author);

    const response = await server.api.get('/reports?network=lyon', { 'If-None-Match': etag });

    expect(response.status).toBe(200);
  });
});

describe('GET /reports/:id', () => {
  it.each([
    ['90 m from its stop', 'named', { stopId: BELLECOUR, lat: 45.7586 }],
    ['110 m from its stop', 'anonymous', { stopId: BELLECOUR, lat: 45.7588 }],
    ['with no stop', 'anonymous', {}],
  ])('shows the author of a report %s as %s', async (_title, expectedKind, overrides) => {
    const report = await createReport(users.author, overrides);

    const { body } = await server.api.get(`/reports/${report.id}`);

    expect(body.author.kind).toBe(expectedKind);
  });

  it.each([
    ['author', { lat: 45.7578, lng: 4.832 }],
    ['otherUser', { lat: null, lng: null }],
  ])('gives the %s of an expired report the position %j', async (viewer, expectedPosition) => {
    const report = await createReport(users.author);
    server.clock.advance({ minutes: 30 });

    const { body } = await users[viewer].get(`/reports/${report.id}`);

    expect(body).toMatchObject({ status: 'expired', ...expectedPosition });
  });

  it('answers 404 for an unknown id', async () => {
    expect((await server.api.get('/reports/unknown')).errorCode).toBe('NOT_FOUND');
  });
});
