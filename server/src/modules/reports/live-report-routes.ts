import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { createRoute, z } from '@hono/zod-openapi';

import { NOT_MODIFIED_RESPONSE } from '../../common/cached-body.js';
import { BboxSchema, isWithinBounds } from '../../common/geo.js';
import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { NetworkIdSchema } from '../networks/network-registry.js';
import { ReportChangesSchema, ReportListSchema } from './report-schemas.js';

export const liveReportRoutes = createRouter();

liveReportRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/reports',
    request: { query: z.object({ network: NetworkIdSchema, bbox: BboxSchema.optional() }) },
    responses: {
      200: describeJson(ReportListSchema, 'The active reports, newest first'),
      ...NOT_MODIFIED_RESPONSE,
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { network, bbox } = c.req.valid('query');
    const { liveReports } = c.var.context;
    await liveReports.refresh();
    const networkReports = liveReports.getNetworkReports(network);
    if (!bbox) {
      return networkReports.getListBody().send(c);
    }
    const items = networkReports.listPublic().filter((report) => isWithinBounds(report, bbox));
    return c.json({ version: networkReports.version, items }, 200);
  },
);

liveReportRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/reports/stream',
    request: {
      query: z.object({
        network: NetworkIdSchema,
        since: z.coerce.number().int().min(0).optional(),
      }),
    },
    responses: {
      200: {
        description:
          'Server-Sent Events. The first `changes` event covers all changes after the version ' +
          '`since`. Expiry is not announced. A `heartbeat` event has the server time as its data.',
        content: { 'text/event-stream': { schema: ReportChangesSchema } },
      },
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { network, since } = c.req.valid('query');
    await c.var.context.reportStreams.openStream(c.env.outgoing, network, since);
    return RESPONSE_ALREADY_SENT;
  },
);
