import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    setupFiles: ['tests/support/log-privacy.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each worker opens its own pools; more workers would exceed MySQL's default max_connections.
    maxWorkers: 4,
  },
});
