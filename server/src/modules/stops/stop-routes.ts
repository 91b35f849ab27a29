import { createRoute } from '@hono/zod-openapi';

import { ApiError } from '../../common/api-error.js';
import { CachedBody, NOT_MODIFIED_RESPONSE } from '../../common/cached-body.js';
import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema, IdParamsSchema } from '../../common/schemas.js';
import { NetworkQuerySchema } from '../networks/network-schemas.js';
import { cacheByTimetable } from '../timetables/cache-by-timetable.js';
import { findStation } from '../timetables/timetable-queries.js';
import { StopQuerySchema, StopSchema } from './stop-schemas.js';
import {
  listMainStops,
  listStops,
  MAX_MAIN_STOP_COUNT,
  MAX_STOP_COUNT,
  serializeStop,
} from './stop-service.js';

const getMainStopsBody = cacheByTimetable(
  (timetable) => new CachedBody({ items: listMainStops(timetable) }),
);

export const stopRoutes = createRouter();

stopRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/main-stops',
    request: { query: NetworkQuerySchema },
    responses: {
      200: describeJson(
        createListSchema(StopSchema),
        `The network's ${MAX_MAIN_STOP_COUNT} largest stops, rail first, for use without network`,
      ),
      ...NOT_MODIFIED_RESPONSE,
      ...ERROR_RESPONSES,
    },
  }),
  (c) => getMainStopsBody(c.var.context.timetables.get(c.req.valid('query').network)).send(c),
);

stopRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stops',
    request: { query: StopQuerySchema },
    responses: {
      200: describeJson(
        createListSchema(StopSchema),
        `Up to ${MAX_STOP_COUNT} stops: nearest first around lat and lng, or largest first in bbox`,
      ),
      ...ERROR_RESPONSES,
    },
  }),
  (c) => {
    const query = c.req.valid('query');
    return c.json({ items: listStops(c.var.context.timetables.get(query.network), query) }, 200);
  },
);

stopRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stops/{id}',
    request: { params: IdParamsSchema },
    responses: { 200: describeJson(StopSchema, 'The stop'), ...ERROR_RESPONSES },
  }),
  (c) => {
    const { id } = c.req.valid('param');
    const timetable = c.var.context.timetables.findByEntityId(id);
    const station = timetable && findStation(timetable, id);
    if (!station) {
      throw new ApiError('NOT_FOUND', `No stop has the id ${id}`);
    }
    return c.json(serializeStop(timetable, station), 200);
  },
);
