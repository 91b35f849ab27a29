import { afterAll, expect } from 'vitest';

import { personalValues } from './personal-values.js';
import { logLines } from './test-logger.js';

// Runs for every test file: nothing personal that a test sent may appear in a server's log.
afterAll(() => {
  const log = logLines.join('\n');
  expect([...personalValues].filter((value) => log.includes(value))).toEqual([]);
});
