import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { TrafficMessageListSchema, TrafficMessageQuerySchema } from './traffic-message-schemas.js';
import { getTrafficMessageList } from './traffic-message-service.js';

export const trafficMessageRoutes = createRouter();

trafficMessageRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/traffic-messages',
    request: { query: TrafficMessageQuerySchema },
    responses: {
      200: describeJson(TrafficMessageListSchema, 'The current and upcoming official messages'),
      ...ERROR_RESPONSES,
    },
  }),
  (c) => c.json(getTrafficMessageList(c.var.context, c.req.valid('query')), 200),
);
