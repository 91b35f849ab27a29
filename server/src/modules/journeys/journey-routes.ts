import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { JourneyListSchema, JourneyQuerySchema } from './journey-schemas.js';
import { searchJourneys } from './journey-service.js';

export const journeyRoutes = createRouter();

journeyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/journeys',
    request: { query: JourneyQuerySchema },
    responses: {
      200: describeJson(JourneyListSchema, 'Up to five options, the best first'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json(await searchJourneys(c.var.context, c.req.valid('query')), 200),
);
