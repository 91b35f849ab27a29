import { describe, expect, it } from 'vitest';

import { reports } from '../../src/db/schema/reports.js';
import { countStatuses, runConcurrently } from '../support/api-client.js';
import { BELLECOUR, LINE_A, LINE_D, useReportServer } from '../support/report-server.js';
import { buildNewReport, createReport, postReport } from '../support/reports.js';

const { server, users } = useReportServer();

async function reportEveryTwoMinutes(reportCount) {
  for (let index = 0; index < reportCount; index += 1) {
    await createReport(users.author);
    server.clock.advance({ minutes: 2 });
  }
}

describe('a new report', () => {
  it('is placed at the device position and not at its stop', async () => {
    const report = await createReport(users.author, {
      stopId: BELLECOUR,
      lat: 45.7591,
      lng: 4.8333,
    });

    expect(report).toMatchObject({ lat: 45.7591, lng: 4.8333, stopName: 'Bellecour' });
  });

  it('lists each of its lines once', async () => {
    const report = await createReport(users.author, { lineIds: [LINE_D, LINE_A, LINE_D] });

    expect(report.lineIds).toEqual([LINE_A, LINE_D]);
  });

  it.each([
    ['delay', '2027-01-12T07:30:00.000Z'],
    ['crowding', '2027-01-12T07:30:00.000Z'],
    ['incident', '2027-01-12T08:00:00.000Z'],
    ['anomaly', '2027-01-12T08:00:00.000Z'],
    ['works', '2027-01-13T07:00:00.000Z'],
    ['lost_item', '2027-01-15T07:00:00.000Z'],
  ])('of type %s sent at 07:00 expires at %s', async (type, expectedExpiresAt) => {
    const report = await createReport(users.author, { type, note: 'Quai 2' });

    expect(report.expiresAt).toBe(expectedExpiresAt);
  });

  it('is backdated by the time it waited in the queue', async () => {
    const report = await createReport(users.author, { ageMs: 240_000 });

    expect(report.createdAt).toBe('2027-01-12T06:56:00.000Z');
  });

  it('is accepted at an accuracy of exactly 200 m', async () => {
    expect((await postReport(users.author, { accuracyM: 200 })).status).toBe(201);
  });

  it.each(['🚇'.repeat(280), `"L'escalator" <b>HS</b> & \\ %s`, "'; DROP TABLE reports; --"])(
    'keeps note %# unchanged',
    async (note) => {
      expect((await createReport(users.author, { note })).note).toBe(note);
    },
  );
});

describe('invalid input', () => {
  const cases = [
    ['an accuracy above 200 m', { accuracyM: 200.5 }, 'POSITION_IMPRECISE'],
    ['a position in Paris', { lat: 48.8584, lng: 2.347 }, 'POSITION_OUTSIDE_NETWORK'],
    ['a lost item with no note', { type: 'lost_item' }, 'NOTE_REQUIRED'],
    ['a lost item with a blank note', { type: 'lost_item', note: ' \n ' }, 'NOTE_REQUIRED'],
    ['a line of another network', { lineIds: ['toulouse-metro-a'] }, 'UNKNOWN_LINE'],
    ['a stop of another network', { stopId: 'toulouse-capitole' }, 'UNKNOWN_STOP'],
    ['a network with no feed', { networkId: 'nice', lat: 43.7, lng: 7.27 }, 'NETWORK_UNAVAILABLE'],
    ['a note of 281 characters', { note: 'a'.repeat(281) }, 'INVALID_REQUEST'],
    ['a note with half an emoji', { note: 'a\ud83d' }, 'INVALID_REQUEST'],
    ['an unknown type', { type: 'strike' }, 'INVALID_REQUEST'],
    ['an id that is not a UUID', { id: '1' }, 'INVALID_REQUEST'],
    ['a latitude as text', { lat: '45.7' }, 'INVALID_REQUEST'],
    ['an age above 10 minutes', { ageMs: 600_001 }, 'INVALID_REQUEST'],
    ['11 lines', { lineIds: Array(11).fill(LINE_A) }, 'INVALID_REQUEST'],
  ];

  it.each(cases)('refuses %s', async (_title, overrides, expectedCode) => {
    expect((await postReport(users.author, overrides)).errorCode).toBe(expectedCode);
  });

  it('writes nothing', async () => {
    const rowCount = await server.context.db.$count(reports);

    await Promise.all(cases.map(([, overrides]) => postReport(users.author, overrides)));

    expect(await server.context.db.$count(reports)).toBe(rowCount);
  });
});

describe('limits', () => {
  it('refuses a second report within 2 minutes and gives the wait', async () => {
    await createReport(users.author);
    server.clock.advance({ seconds: 119 });

    const { status, errorCode, headers } = await postReport(users.author);

    expect([status, errorCode, headers.get('Retry-After')]).toEqual([429, 'REPORT_COOLDOWN', '1']);
  });

  it('accepts a second report after 2 minutes', async () => {
    await reportEveryTwoMinutes(1);

    expect((await postReport(users.author)).status).toBe(201);
  });

  it('counts the wait from the receipt of a queued report', async () => {
    await createReport(users.author, { ageMs: 300_000 });

    expect((await postReport(users.author)).errorCode).toBe('REPORT_COOLDOWN');
  });

  it('still counts a deleted report', async () => {
    const report = await createReport(users.author);
    await users.author.delete(`/reports/${report.id}`);

    expect((await postReport(users.author)).errorCode).toBe('REPORT_COOLDOWN');
  });

  it('refuses the 31st report of a day until midnight in Paris', async () => {
    await reportEveryTwoMinutes(30);

    const { errorCode, headers } = await postReport(users.author);

    expect([errorCode, headers.get('Retry-After')]).toEqual(['REPORT_DAILY_LIMIT', '54000']);
  });

  it('resets the daily limit at midnight in Paris', async () => {
    await reportEveryTwoMinutes(30);

    server.clock.setNow('2027-01-12T23:00:00Z');

    expect((await postReport(users.author)).status).toBe(201);
  });

  it('accepts one of 20 simultaneous reports by one user', async () => {
    const responses = await runConcurrently(20, () => postReport(users.author));

    expect(countStatuses(responses)).toEqual({ 201: 1, 429: 19 });
  });
});

describe('a repeated id', () => {
  it('returns the same report, before any limit', async () => {
    const body = buildNewReport();
    const first = await users.author.post('/reports', body);

    const second = await users.author.post('/reports', body);

    expect([second.status, second.body]).toEqual([200, first.body]);
  });

  it('creates one report from simultaneous retries', async () => {
    const body = buildNewReport();

    const responses = await runConcurrently(5, () => users.author.post('/reports', body));

    expect(countStatuses(responses)).toEqual({ 200: 4, 201: 1 });
  });

  it('is refused from another user', async () => {
    const { id } = await createReport(users.author);

    expect((await postReport(users.otherUser, { id })).errorCode).toBe('REPORT_ID_TAKEN');
  });
});
