import { createRoute } from '@hono/zod-openapi';

import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { IdParamsSchema } from '../../common/schemas.js';
import { SIGNED_IN } from '../auth/access.js';
import { FREE_ALERT_LIMIT } from './alert-rules.js';
import { AlertListSchema, AlertSchema, NewAlertSchema } from './alert-schemas.js';
import { createAlert, deleteAlert, listAlerts } from './alert-service.js';
import { serializeAlert } from './serialize-alert.js';

const ALERT_RATE_LIMIT: RateLimit = { name: 'alert', maxCount: 120, windowSec: 3600 };

export const alertRoutes = createRouter();

alertRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/alerts',
    ...SIGNED_IN,
    responses: {
      200: describeJson(AlertListSchema, 'Active and recently finished alerts, earliest first'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const alerts = await listAlerts(c.var.context, c.var.user.id);
    const items = alerts.map((alert) => serializeAlert(c.var.context, alert));
    return c.json({ items, freeLimit: FREE_ALERT_LIMIT }, 200);
  },
);

alertRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/alerts',
    ...SIGNED_IN,
    request: { body: describeBody(NewAlertSchema) },
    responses: {
      200: describeJson(AlertSchema, 'The alert that this departure already had'),
      201: describeJson(AlertSchema, 'The new alert'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { context, user } = c.var;
    await enforceRateLimit(context, ALERT_RATE_LIMIT, user.id);
    const { alert, isNew } = await createAlert(context, user.id, c.req.valid('json'));
    return c.json(serializeAlert(context, alert), isNew ? 201 : 200);
  },
);

alertRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/alerts/{id}',
    ...SIGNED_IN,
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'The alert is deleted' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteAlert(c.var.context, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
