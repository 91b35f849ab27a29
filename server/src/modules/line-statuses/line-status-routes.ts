import { createRoute } from '@hono/zod-openapi';

import { NOT_MODIFIED_RESPONSE } from '../../common/cached-body.js';
import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema } from '../../common/schemas.js';
import { LineStatusQuerySchema, LineStatusSchema } from './line-status-schemas.js';
import { getLineStatusesBody } from './line-status-service.js';

export const lineStatusRoutes = createRouter();

lineStatusRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/line-statuses',
    request: { query: LineStatusQuerySchema },
    responses: {
      200: describeJson(createListSchema(LineStatusSchema), 'The statuses, in the order of /lines'),
      ...NOT_MODIFIED_RESPONSE,
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => (await getLineStatusesBody(c.var.context, c.req.valid('query'))).send(c),
);
