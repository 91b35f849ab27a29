import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema } from '../../common/schemas.js';
import { SIGNED_IN } from '../auth/access.js';
import { ReportSchema } from '../reports/report-schemas.js';
import { deleteAccount } from './account-deletion.js';
import { exportAccount } from './account-export.js';
import { AccountExportSchema, OwnReportsQuerySchema } from './account-schemas.js';
import { listOwnReports } from './own-reports.js';

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/reports',
    ...SIGNED_IN,
    request: { query: OwnReportsQuerySchema },
    responses: {
      200: describeJson(createListSchema(ReportSchema), "One page of the user's reports"),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { context, user } = c.var;
    return c.json(await listOwnReports(context, user.id, c.req.valid('query').cursor), 200);
  },
);

accountRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/export',
    ...SIGNED_IN,
    responses: {
      200: describeJson(AccountExportSchema, 'Everything stored about the user'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json(await exportAccount(c.var.context, c.var.user), 200),
);

accountRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/me',
    ...SIGNED_IN,
    responses: { 204: { description: 'The account is deleted' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteAccount(c.var.context, c.var.user.id);
    return c.body(null, 204);
  },
);
