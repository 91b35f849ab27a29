import { createRoute } from '@hono/zod-openapi';

import { ApiError } from '../../common/api-error.js';
import { CachedBody, NOT_MODIFIED_RESPONSE } from '../../common/cached-body.js';
import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema, IdParamsSchema } from '../../common/schemas.js';
import { NetworkQuerySchema } from '../networks/network-schemas.js';
import { cacheByTimetable } from '../timetables/cache-by-timetable.js';
import { LineDetailSchema, LineGeometrySchema, LineSchema } from './line-schemas.js';
import { findLineDetail, listLineGeometries, serializeLine } from './line-service.js';

const getLinesBody = cacheByTimetable(
  (timetable) =>
    new CachedBody({ items: timetable.lines.map((line) => serializeLine(timetable, line)) }),
);
const getGeometriesBody = cacheByTimetable(
  (timetable) => new CachedBody({ items: listLineGeometries(timetable) }),
);

export const lineRoutes = createRouter();

lineRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/lines',
    request: { query: NetworkQuerySchema },
    responses: {
      200: describeJson(createListSchema(LineSchema), 'The lines, by mode and short name'),
      ...NOT_MODIFIED_RESPONSE,
      ...ERROR_RESPONSES,
    },
  }),
  (c) => getLinesBody(c.var.context.timetables.get(c.req.valid('query').network)).send(c),
);

lineRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/lines/{id}',
    request: { params: IdParamsSchema },
    responses: {
      200: describeJson(LineDetailSchema, 'The line with its stops and branches'),
      ...ERROR_RESPONSES,
    },
  }),
  (c) => {
    const { id } = c.req.valid('param');
    const timetable = c.var.context.timetables.findByEntityId(id);
    const detail = timetable && findLineDetail(timetable, id);
    if (!detail) {
      throw new ApiError('NOT_FOUND', `No line has the id ${id}`);
    }
    return c.json(detail, 200);
  },
);

lineRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/line-geometries',
    request: { query: NetworkQuerySchema },
    responses: {
      200: describeJson(createListSchema(LineGeometrySchema), 'The rail and tram lines to draw'),
      ...NOT_MODIFIED_RESPONSE,
      ...ERROR_RESPONSES,
    },
  }),
  (c) => getGeometriesBody(c.var.context.timetables.get(c.req.valid('query').network)).send(c),
);
