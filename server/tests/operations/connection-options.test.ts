import { expect, it } from 'vitest';

import { buildConnectionOptions } from '../../src/db/database.js';

it.each([
  ['127.0.0.1:3306', true],
  ['localhost', true],
  ['[::1]:3306', true],
  ['db.example', false],
])("for MySQL at %s, accepts the server's public key without TLS: %s", (host, isAccepted) => {
  const options = buildConnectionOptions(`mysql://pepin:secret@${host}/pepin`);

  expect(options.allowPublicKeyRetrieval).toBe(isAccepted);
});
