import { createRoute, z } from '@hono/zod-openapi';

import { OptionalPointQuerySchema, readOptionalPoint } from '../../common/geo-schemas.js';
import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { DepartureKeySchema } from './departure-key.js';
import { listDepartures } from './departure-list.js';
import {
  DepartureDetailSchema,
  DepartureListSchema,
  DepartureQuerySchema,
} from './departure-schemas.js';
import { getDepartureDetail } from './departure-service.js';

export const departureRoutes = createRouter();

departureRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/departures',
    request: { query: DepartureQuerySchema },
    responses: {
      200: describeJson(
        DepartureListSchema,
        'The next 60 min of departures from `stopId`, or else from within 800 m of the position',
      ),
      ...ERROR_RESPONSES,
    },
  }),
  (c) => c.json(listDepartures(c.var.context, c.req.valid('query')), 200),
);

departureRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/departures/{departureKey}',
    request: {
      params: z.object({ departureKey: DepartureKeySchema }),
      query: OptionalPointQuerySchema,
    },
    responses: {
      200: describeJson(DepartureDetailSchema, 'One departure with its remaining stops'),
      ...ERROR_RESPONSES,
    },
  }),
  (c) => {
    const origin = readOptionalPoint(c.req.valid('query'));
    return c.json(
      getDepartureDetail(c.var.context, c.req.valid('param').departureKey, origin),
      200,
    );
  },
);
