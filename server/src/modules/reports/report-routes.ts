import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { IdParamsSchema } from '../../common/schemas.js';
import { NOT_SUSPENDED, OPTIONALLY_SIGNED_IN, SIGNED_IN } from '../auth/access.js';
import { getReportDetail } from './report-detail.js';
import { NewReportSchema, ReportDetailSchema, ReportUpdateSchema } from './report-schemas.js';
import { createReport, deleteReport, updateReportNote } from './report-service.js';

export const reportRoutes = createRouter();

reportRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/reports',
    ...NOT_SUSPENDED,
    request: { body: describeBody(NewReportSchema) },
    responses: {
      200: describeJson(ReportDetailSchema, 'The report that this id already created'),
      201: describeJson(ReportDetailSchema, 'The new report'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { context, user } = c.var;
    const report = c.req.valid('json');
    const { isNew } = await createReport(context, user.id, report);
    return c.json(await getReportDetail(context, user.id, report.id), isNew ? 201 : 200);
  },
);

reportRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/reports/{id}',
    ...OPTIONALLY_SIGNED_IN,
    request: { params: IdParamsSchema },
    responses: { 200: describeJson(ReportDetailSchema, 'The report'), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { context, user } = c.var;
    return c.json(await getReportDetail(context, user?.id, c.req.valid('param').id), 200);
  },
);

reportRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/reports/{id}',
    ...NOT_SUSPENDED,
    request: { params: IdParamsSchema, body: describeBody(ReportUpdateSchema) },
    responses: { 200: describeJson(ReportDetailSchema, 'The edited report'), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await updateReportNote(context, user.id, id, c.req.valid('json').note);
    return c.json(await getReportDetail(context, user.id, id), 200);
  },
);

reportRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/reports/{id}',
    ...SIGNED_IN,
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'The report is deleted' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteReport(c.var.context, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
