import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import type { HarnessOptions } from './e2e/support/fixtures';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined leaves the choice to Playwright, which uses the browser that it installed. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
}

export default defineConfig<HarnessOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/export-browser-build.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'acceptance', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.capture.ts', use: { hasDemoActivity: true } },
    { name: 'bench', testMatch: '**/*.bench.ts' },
  ],
});
