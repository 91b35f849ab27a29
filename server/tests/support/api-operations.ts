import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

function listFields(schema) {
  const { properties } = document.components.schemas[schema.$ref?.split('/').at(-1)] ?? schema;
  return Object.keys(properties);
}

/** Every operation of the OpenAPI file, such as `{ method: 'GET', path: '/reports/{id}', … }`. */
export const API_OPERATIONS = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
    method: method.toUpperCase(),
    path,
    parameters,
    bodyFields: requestBody ? listFields(requestBody.content['application/json'].schema) : [],
  })),
);
