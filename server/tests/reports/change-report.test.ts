import { describe, expect, it } from 'vitest';

import { flagAsNewUsers } from '../support/moderation.js';
import { useReportServer } from '../support/report-server.js';
import { createReport, listReportIds } from '../support/reports.js';

const { server, users } = useReportServer();

describe('PATCH /reports/:id', () => {
  it('replaces the note', async () => {
    const { id } = await createReport(users.author, { note: 'Arrêt prolongé' });

    await users.author.patch(`/reports/${id}`, { note: 'Reparti au ralenti' });

    expect((await server.api.get(`/reports/${id}`)).body.note).toBe('Reparti au ralenti');
  });

  it('refuses another user', async () => {
    const { id } = await createReport(users.author);

    expect((await users.otherUser.patch(`/reports/${id}`, { note: 'x' })).status).toBe(403);
  });

  it('refuses to change a hidden note, which a moderator has yet to review', async () => {
    const { id } = await createReport(users.author, { note: 'Billets à vendre' });
    await flagAsNewUsers(server, { kind: 'report', id }, 3);

    const response = await users.author.patch(`/reports/${id}`, { note: 'Quai bondé' });

    expect(response.errorCode).toBe('REPORT_HIDDEN');
  });

  it('refuses to clear the note of a lost item', async () => {
    const { id } = await createReport(users.author, { type: 'lost_item', note: 'Écharpe bleue' });

    const response = await users.author.patch(`/reports/${id}`, { note: '' });

    expect(response.errorCode).toBe('NOTE_REQUIRED');
  });
});

describe('DELETE /reports/:id', () => {
  it('removes the report from the list', async () => {
    const { id } = await createReport(users.author);

    await users.author.delete(`/reports/${id}`);

    expect(await listReportIds(server.api)).not.toContain(id);
  });

  it('erases the note and rounds the position at once', async () => {
    const { id } = await createReport(users.author, { note: 'Devant chez moi' });

    await users.author.delete(`/reports/${id}`);

    const { body } = await users.author.get('/me/export');
    expect(body.reports).toMatchObject([{ id, note: null, lat: 45.76, lng: 4.83 }]);
  });

  it('makes the detail answer that the report was deleted', async () => {
    const { id } = await createReport(users.author);

    await users.author.delete(`/reports/${id}`);

    expect((await server.api.get(`/reports/${id}`)).errorCode).toBe('REPORT_DELETED');
  });

  it('refuses another user', async () => {
    const { id } = await createReport(users.author);

    expect((await users.otherUser.delete(`/reports/${id}`)).status).toBe(403);
  });
});

describe('retention', () => {
  it.each([
    [720, { lat: 45.7578, lng: 4.832 }],
    [722, { lat: 45.76, lng: 4.83 }],
  ])('%i hours after a report, stores the position %j', async (hours, expectedPosition) => {
    const { id } = await createReport(users.author);
    server.clock.advance({ hours });

    await server.runJobs();

    expect((await users.author.get(`/reports/${id}`)).body).toMatchObject(expectedPosition);
  });

  it('erases a deleted report two days after its expiry', async () => {
    const { id } = await createReport(users.author);
    await users.author.delete(`/reports/${id}`);
    server.clock.advance({ hours: 49 });

    await server.runJobs();

    expect((await server.api.get(`/reports/${id}`)).errorCode).toBe('NOT_FOUND');
  });
});
