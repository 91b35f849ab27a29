import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema } from '../../common/schemas.js';
import { LocationQuerySchema, LocationSchema } from './location-schemas.js';
import { searchLocations } from './location-service.js';

export const locationRoutes = createRouter();

locationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/locations',
    request: { query: LocationQuerySchema },
    responses: {
      200: describeJson(createListSchema(LocationSchema), 'Lines, stops and addresses, best first'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json({ items: await searchLocations(c.var.context, c.req.valid('query')) }, 200),
);
