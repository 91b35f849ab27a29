import { randomUUID } from 'node:crypto';

import { type SQL, sql } from 'drizzle-orm';

import { monthlyWinners } from '../../src/db/schema/game.js';
import { createComment } from '../support/comments.js';
import { postStake } from '../support/game.js';
import { blockAuthor, flagItem, postAction } from '../support/moderation.js';
import { BELLECOUR } from '../support/report-server.js';
import { createReport, thankReport } from '../support/reports.js';
import type { TestServer } from '../support/test-server.js';

/** A user with a row in every table that refers to users, and the rider they dealt with. */
export async function createActiveUser(server: TestServer) {
  const suffix = randomUUID().slice(0, 8);
  const [displayName, otherName] = [`Active ${suffix}`, `Other ${suffix}`];
  const createdAt = new Date('2027-01-01T00:00:00Z');
  const user = await server.createUser({ displayName, role: 'moderator', createdAt });
  const otherUser = await server.createUser({ displayName: otherName, role: 'moderator' });
  const lostItem = { type: 'lost_item', note: `Lost ${suffix}`, stopId: BELLECOUR };
  const report = await createReport(user, lostItem);
  const otherReport = await createReport(otherUser, { note: `Other note ${suffix}` });
  const comment = await createComment(user, otherReport.id, { text: `Comment ${suffix}` });
  const reply = { parentId: comment.id, text: `Other reply ${suffix}` };
  const otherComment = await createComment(otherUser, otherReport.id, reply);
  const { items } = (await user.get(`/departures?network=lyon&stopId=${BELLECOUR}`)).body;
  const { departureKey } = items[0];

  await user.post('/auth/code', { email: user.email });
  await user.post('/alerts', { networkId: 'lyon', departureKey, walkMin: 1 });
  await user.post('/packs', { name: `Pack ${suffix}` });
  await user.post('/game/daily-bonus');
  await postStake(user, 'A', 100);
  await thankReport(user, otherReport.id);
  await user.post(`/reports/${otherReport.id}/resolution-votes`);
  await user.get('/me/badges');
  await flagItem(user, { kind: 'report', id: otherReport.id });
  await postAction(user, { kind: 'report', id: otherReport.id }, 'restore');
  await flagItem(otherUser, { kind: 'report', id: report.id });
  await postAction(otherUser, { kind: 'report', id: report.id }, 'restore');
  await blockAuthor(user, { kind: 'comment', id: otherComment.id });
  await blockAuthor(otherUser, { kind: 'report', id: report.id });
  const win = { month: '2026-12', kind: 'user', userId: user.id, crowns: 300 } as const;
  await server.context.db.insert(monthlyWinners).values(win);
  return { user, displayName, otherUser, report, otherReport, comment, suffix };
}

async function queryRows(server: TestServer, query: SQL) {
  const [rows] = await server.context.db.execute(query);
  return rows as unknown as Record<string, unknown>[];
}

/** The columns, as `table.column`, that have a foreign key to `users` or a name that suggests one. */
export async function listUserColumns(server: TestServer) {
  const rows = await queryRows(
    server,
    sql`SELECT CONCAT(table_name, '.', column_name) AS name FROM information_schema.key_column_usage
      WHERE table_schema = DATABASE() AND referenced_table_name = 'users'
      UNION SELECT CONCAT(table_name, '.', column_name) FROM information_schema.columns
      WHERE table_schema = DATABASE() AND column_name LIKE '%user_id'`,
  );
  return rows.map(({ name }) => String(name)).sort();
}

/** Searches every table of the database. Returns the columns that contain one of `values`. */
export async function findColumnsContaining(server: TestServer, values: string[]) {
  const matches = new Set<string>();
  for (const tableRow of await queryRows(server, sql`SHOW TABLES`)) {
    const table = String(Object.values(tableRow)[0]);
    const rows = await queryRows(server, sql`SELECT * FROM ${sql.identifier(table)}`);
    for (const [column, cell] of rows.flatMap((row) => Object.entries(row))) {
      const text = Buffer.isBuffer(cell) ? cell.toString() : JSON.stringify(cell);
      if (values.some((value) => text.includes(value))) {
        matches.add(`${table}.${column}`);
      }
    }
  }
  return [...matches].sort();
}
