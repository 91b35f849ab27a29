import { writeFile } from 'node:fs/promises';

import { apiRoutes } from '../src/routes.js';

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});
const document = apiRoutes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Pépin API', version: '0.1.0' },
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
