import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema, IdParamsSchema } from '../../common/schemas.js';
import { NOT_SUSPENDED, OPTIONALLY_SIGNED_IN } from '../auth/access.js';
import { getReportDetail } from './report-detail.js';
import { voteReportResolved } from './report-resolution.js';
import { ReportDetailSchema, ReportSchema, SimilarReportsQuerySchema } from './report-schemas.js';
import { thankReport } from './report-thanks.js';
import { listSimilarReports } from './similar-reports.js';

export const confirmationRoutes = createRouter();

confirmationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/reports/{id}/thank',
    ...NOT_SUSPENDED,
    request: { params: IdParamsSchema },
    responses: { 200: describeJson(ReportDetailSchema, 'The thanked report'), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await thankReport(context, user.id, id);
    return c.json(await getReportDetail(context, user.id, id), 200);
  },
);

confirmationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/reports/{id}/resolution-votes',
    ...NOT_SUSPENDED,
    request: { params: IdParamsSchema },
    responses: {
      200: describeJson(ReportDetailSchema, 'The report after the vote'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await voteReportResolved(context, user.id, id);
    return c.json(await getReportDetail(context, user.id, id), 200);
  },
);

confirmationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/similar-reports',
    ...OPTIONALLY_SIGNED_IN,
    request: { query: SimilarReportsQuerySchema },
    responses: {
      200: describeJson(
        createListSchema(ReportSchema),
        'The active reports nearby on these lines that the user can thank, newest first',
      ),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { context, user } = c.var;
    const items = await listSimilarReports(context, user?.id, c.req.valid('query'));
    return c.json({ items }, 200);
  },
);
