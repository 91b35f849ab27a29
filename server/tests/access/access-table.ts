import { randomUUID } from 'node:crypto';

import { buildNewReport } from '../support/reports.js';

export const ROLES = ['signedOut', 'otherUser', 'owner', 'moderator', 'suspendedUser'] as const;

/** The ids of a row's resources. `owner` owns those that have an owner. */
export type Ids = Record<
  'reportId' | 'commentId' | 'alertId' | 'blockId' | 'packId' | 'predictionId' | 'departureKey',
  string
>;

interface AccessRow {
  /** The expected statuses, in the order of ROLES. */
  statuses: number[];
  /** The value of the path's parameter. */
  parameter?: (ids: Ids) => string;
  query?: string;
  body?: (ids: Ids) => object;
}

const PUBLIC = [200, 200, 200, 200, 200];
const NETWORK = 'network=lyon';
const PUBLIC_IN_NETWORK = { statuses: PUBLIC, query: NETWORK };

const allowSignedIn = (status: number) => [401, status, status, status, status];
const allowNotSuspended = (status: number) => [401, status, status, status, 403];
const allowModerator = (status: number) => [401, 403, 403, status, 403];
const allowNotOwner = (status: number) => [401, status, 403, status, 403];
const allowOwner = (status: number, refusal: number) => [401, refusal, status, refusal, refusal];

const getReportId = (ids: Ids) => ids.reportId;
const getCommentId = (ids: Ids) => ids.commentId;
const getPackId = (ids: Ids) => ids.packId;
const buildEmail = () => `${randomUUID()}@pepin.test`;
const buildFlag = () => ({ reason: 'spam' });

/** One row for each route of openapi.json. */
export const ACCESS_TABLE: Record<string, AccessRow> = {
  'GET /health': { statuses: PUBLIC },
  'GET /ready': { statuses: PUBLIC },
  'POST /auth/code': { statuses: PUBLIC, body: () => ({ email: buildEmail() }) },
  // A session does not replace the code.
  'POST /auth/verify': {
    statuses: [400, 400, 400, 400, 400],
    body: () => ({ email: buildEmail(), code: '000000' }),
  },
  'POST /auth/logout': { statuses: allowSignedIn(204) },

  'GET /me': { statuses: allowSignedIn(200) },
  'PATCH /me': { statuses: allowSignedIn(200), body: () => ({ mascotId: 'cat' }) },
  'DELETE /me': { statuses: allowSignedIn(204) },
  'GET /me/reports': { statuses: allowSignedIn(200) },
  'GET /me/export': { statuses: allowSignedIn(200) },
  'GET /me/notifications': { statuses: allowSignedIn(200) },
  'POST /me/notifications/read': { statuses: allowSignedIn(204), body: () => ({ upToId: 1 }) },
  'GET /me/badges': { statuses: allowSignedIn(200) },
  'POST /me/badges/{code}/acknowledge': {
    statuses: allowSignedIn(204),
    parameter: () => 'first_report',
  },
  'GET /me/blocks': { statuses: allowSignedIn(200) },
  'POST /me/blocks': {
    statuses: [401, 200, 403, 200, 200],
    body: (ids) => ({ kind: 'report', id: ids.reportId }),
  },
  'DELETE /me/blocks/{id}': { statuses: allowOwner(200, 404), parameter: (ids) => ids.blockId },

  'GET /networks': { statuses: PUBLIC },
  'GET /lines': PUBLIC_IN_NETWORK,
  'GET /lines/{id}': { statuses: PUBLIC, parameter: () => 'lyon-metro-a' },
  'GET /line-geometries': PUBLIC_IN_NETWORK,
  'GET /line-statuses': PUBLIC_IN_NETWORK,
  'GET /stops': { statuses: PUBLIC, query: `${NETWORK}&lat=45.7578&lng=4.832` },
  'GET /main-stops': PUBLIC_IN_NETWORK,
  'GET /stops/{id}': { statuses: PUBLIC, parameter: () => 'lyon-bellecour' },
  'GET /locations': { statuses: PUBLIC, query: `${NETWORK}&q=foch` },
  'GET /departures': { statuses: PUBLIC, query: `${NETWORK}&stopId=lyon-bellecour` },
  'GET /departures/{departureKey}': { statuses: PUBLIC, parameter: (ids) => ids.departureKey },
  'GET /traffic-messages': PUBLIC_IN_NETWORK,
  'GET /journeys': { statuses: PUBLIC, query: `${NETWORK}&from=lyon-bellecour&to=lyon-foch` },

  'GET /alerts': { statuses: allowSignedIn(200) },
  // The owner already has this alert.
  'POST /alerts': {
    statuses: [401, 201, 200, 201, 201],
    body: ({ departureKey }) => ({ networkId: 'lyon', departureKey, walkMin: 1 }),
  },
  'DELETE /alerts/{id}': { statuses: allowOwner(204, 404), parameter: (ids) => ids.alertId },

  'GET /reports': PUBLIC_IN_NETWORK,
  'GET /reports/stream': PUBLIC_IN_NETWORK,
  'GET /similar-reports': {
    statuses: PUBLIC,
    query: `${NETWORK}&lineIds=lyon-metro-a&lat=45.7578&lng=4.832`,
  },
  // The owner is within the cooldown of their report.
  'POST /reports': { statuses: [401, 201, 429, 201, 403], body: () => buildNewReport() },
  'GET /reports/{id}': { statuses: PUBLIC, parameter: getReportId },
  'PATCH /reports/{id}': {
    statuses: allowOwner(200, 403),
    parameter: getReportId,
    body: () => ({ note: 'Toujours à quai' }),
  },
  'DELETE /reports/{id}': { statuses: allowOwner(204, 403), parameter: getReportId },
  'POST /reports/{id}/thank': { statuses: allowNotOwner(200), parameter: getReportId },
  'POST /reports/{id}/resolution-votes': {
    statuses: allowNotSuspended(200),
    parameter: getReportId,
  },
  'POST /reports/{id}/flag': {
    statuses: allowNotOwner(204),
    parameter: getReportId,
    body: buildFlag,
  },
  'GET /reports/{id}/comments': { statuses: PUBLIC, parameter: getReportId },
  'POST /reports/{id}/comments': {
    statuses: allowNotSuspended(201),
    parameter: getReportId,
    body: () => ({ text: 'Toujours à quai' }),
  },
  'DELETE /comments/{id}': { statuses: allowOwner(204, 403), parameter: getCommentId },
  'POST /comments/{id}/flag': {
    statuses: allowNotOwner(204),
    parameter: getCommentId,
    body: buildFlag,
  },

  'GET /moderation/queue': { statuses: allowModerator(200) },
  'GET /moderation/actions': { statuses: allowModerator(200) },
  'POST /moderation/actions': {
    statuses: allowModerator(204),
    body: (ids) => ({ kind: 'report', id: ids.reportId, action: 'suspend' }),
  },

  'GET /game': PUBLIC_IN_NETWORK,
  'GET /game/stakes': { statuses: allowSignedIn(200), query: NETWORK },
  'POST /game/stakes': {
    statuses: allowSignedIn(201),
    body: ({ predictionId }) => ({ predictionId, lineId: 'lyon-metro-a', amount: 10 }),
  },
  'POST /game/daily-bonus': { statuses: allowSignedIn(200) },
  'GET /game/leaderboards': { statuses: PUBLIC },
  'GET /game/winners': { statuses: PUBLIC },
  'GET /game/hall-of-shame': PUBLIC_IN_NETWORK,
  'GET /packs': { statuses: PUBLIC },
  // The owner is already in a pack.
  'POST /packs': {
    statuses: [401, 201, 409, 201, 403],
    body: () => ({ name: randomUUID().slice(0, 20) }),
  },
  'GET /packs/{id}': { statuses: PUBLIC, parameter: getPackId },
  'POST /packs/{id}/join': { statuses: allowNotSuspended(200), parameter: getPackId },
  'POST /packs/{id}/leave': { statuses: allowSignedIn(204), parameter: getPackId },
};
