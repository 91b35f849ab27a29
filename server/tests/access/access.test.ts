import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import type { ApiClient } from '../support/api-client.js';
import { createComment } from '../support/comments.js';
import { getGame } from '../support/game.js';
import { blockAuthor } from '../support/moderation.js';
import { BELLECOUR, useReportServer } from '../support/report-server.js';
import { createReport } from '../support/reports.js';
import { ACCESS_TABLE, type Ids, ROLES } from './access-table.js';

const { server, users } = useReportServer();

function listDocumentedRoutes() {
  const { paths } = JSON.parse(
    readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
  );
  return Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

async function createResources(owner: ApiClient): Promise<Ids> {
  const reportId = (await createReport(owner)).id;
  const strangerComment = await createComment(await server.createUser(), reportId);
  const blocks = await blockAuthor(owner, { kind: 'comment', id: strangerComment.id });
  const departures = await owner.get(`/departures?network=lyon&stopId=${BELLECOUR}`);
  const { departureKey } = departures.body.items[0];
  const alert = await owner.post('/alerts', { networkId: 'lyon', departureKey, walkMin: 1 });
  return {
    reportId,
    commentId: (await createComment(owner, reportId)).id,
    alertId: alert.body.id,
    blockId: blocks.body.items[0].id,
    packId: (await owner.post('/packs', { name: randomUUID().slice(0, 20) })).body.id,
    predictionId: (await getGame(owner)).todayPrediction.id,
    departureKey,
  };
}

/** Reads no body, because the stream's has no end. */
async function getStatus({ token }: ApiClient, route: string, ids: Ids) {
  const { parameter, query = '', body } = ACCESS_TABLE[route];
  const [method, template] = route.split(' ');
  const path = template.replace(/{\w+}/, () => encodeURIComponent(parameter(ids)));
  const response = await fetch(`${server.url}${path}?${query}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body(ids)),
  });
  await response.body?.cancel();
  return response.status;
}

/** Those whom a route refuses go first, so that they meet the resource before it changes. */
async function getStatusesByRole(route: string) {
  const clients = {
    signedOut: server.api,
    otherUser: users.otherUser,
    owner: users.author,
    moderator: await server.createUser({ role: 'moderator' }),
    suspendedUser: await server.createUser({ suspendedAt: server.clock.getNow() }),
  };
  const ids = await createResources(clients.owner);
  const { statuses: expected } = ACCESS_TABLE[route];
  const roleIndexes = [...ROLES.keys()].sort((left, right) => expected[right] - expected[left]);
  const statuses: number[] = [];
  for (const index of roleIndexes) {
    statuses[index] = await getStatus(clients[ROLES[index]], route, ids);
  }
  return statuses;
}

it('has one row for each route of openapi.json', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(listDocumentedRoutes().sort());
});

it.each(Object.keys(ACCESS_TABLE))('%s answers each role as the table says', async (route) => {
  expect(await getStatusesByRole(route)).toEqual(ACCESS_TABLE[route].statuses);
});
