import { beforeAll, describe, expect, it } from 'vitest';

import { STATUS_BY_ERROR_CODE } from '../../src/common/api-error.js';
import { API_OPERATIONS } from '../support/api-operations.js';
import { BELLECOUR, LINE_A, useReportServer } from '../support/report-server.js';
import { createReport } from '../support/reports.js';

const MALFORMED_BODIES = ['', '{', 'null', '[]', '"text"'];
const MALFORMED_VALUES = [
  '%20',
  '-1',
  '1e999',
  '9'.repeat(30),
  'NaN',
  '%00',
  '%FF',
  '%F0%9F%9A%87',
  "'%22%5C",
  '__proto__',
  '0000-00',
  '9999-12-31T23:59:59Z',
  'a'.repeat(300),
];
const MALFORMED_FIELD_VALUES = [{}, [[]], -1e300, 'a'.repeat(1000)];
const VALID_QUERY_VALUES = {
  network: 'lyon',
  q: 'foch',
  lat: '45.7578',
  lng: '4.832',
  from: BELLECOUR,
  to: 'lyon-foch',
  lineIds: LINE_A,
};

const { server } = useReportServer();
let moderator;
let reportId;

beforeAll(async () => {
  moderator = await server.createUser({ role: 'moderator' });
  reportId = (await createReport(await server.createUser())).id;
});

/** `values` are already URL-encoded, so that they can hold invalid byte sequences. */
function buildUrl({ path, parameters }, values = {}) {
  const query = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => [name, values[name] ?? VALID_QUERY_VALUES[name]])
    .filter(([, value]) => value !== undefined)
    .map((pair) => pair.join('='));
  const filledPath = path.replace(/{(\w+)}/g, (_match, name) => values[name] ?? reportId);
  return `${server.url}${filledPath}?${query.join('&')}`;
}

async function sendRawRequest(method, url, body) {
  const headers = {
    Authorization: `Bearer ${moderator.token}`,
    'Content-Type': 'application/json',
  };
  const response = await fetch(url, { method, headers, body });
  if (response.ok) {
    await response.body?.cancel();
    return { url, status: response.status };
  }
  return { url, status: response.status, code: (await response.json()).error.code };
}

function sendMalformedBodies(operation) {
  const fieldBodies = operation.bodyFields.flatMap((field) =>
    MALFORMED_FIELD_VALUES.map((value) => JSON.stringify({ [field]: value })),
  );
  return Promise.all(
    [...MALFORMED_BODIES, ...fieldBodies].map((body) =>
      sendRawRequest(operation.method, buildUrl(operation), body),
    ),
  );
}

function sendMalformedParameters(operation) {
  const urls = operation.parameters.flatMap(({ name }) =>
    MALFORMED_VALUES.map((value) => buildUrl(operation, { [name]: value })),
  );
  return Promise.all(urls.map((url) => sendRawRequest(operation.method, url)));
}

async function readTableChecksums() {
  const { pool } = server.context.database;
  const [tables] = await pool.query({ sql: 'SHOW TABLES', rowsAsArray: true });
  const [checksums] = await pool.query('CHECKSUM TABLE ??', [tables.flat()]);
  return checksums;
}

const isServerFailure = ({ status, code }) =>
  status >= 500 || (code && STATUS_BY_ERROR_CODE[code] !== status);

describe('a malformed body', () => {
  const operations = API_OPERATIONS.filter((operation) => operation.bodyFields.length > 0);

  it.each(operations)('gets INVALID_REQUEST from $method $path', async (operation) => {
    const responses = await sendMalformedBodies(operation);

    expect(new Set(responses.map(({ code }) => code))).toEqual(new Set(['INVALID_REQUEST']));
  });

  it('writes nothing', async () => {
    const checksums = await readTableChecksums();

    await Promise.all(operations.map(sendMalformedBodies));

    expect(await readTableChecksums()).toEqual(checksums);
  });
});

describe('a malformed parameter', () => {
  const operations = API_OPERATIONS.filter((operation) => operation.parameters.length > 0);

  it.each(operations)('causes no server failure in $method $path', async (operation) => {
    const responses = await sendMalformedParameters(operation);

    expect(responses.filter(isServerFailure)).toEqual([]);
  });
});
