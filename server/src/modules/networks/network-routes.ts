import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema } from '../../common/schemas.js';
import { NETWORK_IDS, NETWORKS } from './network-registry.js';
import { NetworkSchema } from './network-schemas.js';

export const networkRoutes = createRouter();

networkRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/networks',
    responses: {
      200: describeJson(createListSchema(NetworkSchema), 'The ten networks'),
      ...ERROR_RESPONSES,
    },
  }),
  (c) => {
    const items = NETWORK_IDS.map((id) => {
      const { name, center, bounds, modes } = NETWORKS[id];
      const timetable = c.var.context.timetables.find(id);
      const isDemo = timetable?.isDemo ?? false;
      return { id, name, center, bounds, modes, isAvailable: timetable !== undefined, isDemo };
    });
    return c.json({ items }, 200);
  },
);
