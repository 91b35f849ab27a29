import { createLogger } from '../../src/common/logger.js';

/** Every line that the servers of the current test file have logged. */
export const logLines: string[] = [];

export function createTestLogger() {
  return createLogger('debug', {
    write(line) {
      logLines.push(line);
      if (process.env.PRINT_LOGS) {
        process.stdout.write(line);
      }
    },
  });
}
