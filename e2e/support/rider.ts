import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Browser, Page, ViewportSize } from '@playwright/test';

import type { NetworkId } from '@/api/schemas';
import type { Language } from '@/lib/i18n';

import {
  API_URL_KEY,
  LANGUAGE_EVENT_PREFIX,
  PANEL_HIDDEN_KEY,
  SECURE_STORAGE_PREFIX,
} from '../../dev/services/browser-settings';
import type { ApiClient } from './api-client';
import { ROOT_DIRECTORY } from './paths';

const DEFAULT_ACCURACY_M = 15;
const CAPTURE_SETTLE_MS = 500;
// Chromium logs every refused or failed request, which tests cause on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;
// The web build of @gorhom/bottom-sheet reads a cleared ref when its text input unmounts.
const SHEET_INPUT_UNMOUNT_PATTERN = /^could not find scrollable ref!$/;
// Riders ask for reduced motion, so that captures are still.
const REDUCED_MOTION_PATTERN = /^\[Reanimated\] Reduced motion setting is enabled/;

interface RiderPosition {
  lat: number;
  lng: number;
  accuracyM?: number;
}

export interface RiderOptions {
  /** Null is a fresh install. The default is Lyon. */
  network?: NetworkId | null;
  /** Without a position, the browser refuses the location permission. */
  position?: RiderPosition;
  /** Signs the rider in. */
  email?: string;
  path?: string;
  language?: Language;
  viewport?: ViewportSize;
  hasDevPanel?: boolean;
}

function getDefaultViewport(): ViewportSize {
  const [width = 390, height = 844] = process.env.E2E_VIEWPORT?.split('x').map(Number) ?? [];
  return { width, height };
}

function toGeolocation({ lat, lng, accuracyM = DEFAULT_ACCURACY_M }: RiderPosition) {
  return { latitude: lat, longitude: lng, accuracy: accuracyM };
}

function buildLocalStorage(api: ApiClient, options: RiderOptions): Record<string, string> {
  const { network = 'lyon', language = 'fr', email } = options;
  return {
    [API_URL_KEY]: api.url,
    ...(!options.hasDevPanel && { [PANEL_HIDDEN_KEY]: 'true' }),
    'pepin-preferences': JSON.stringify({ state: { networkId: network, language }, version: 0 }),
    ...(email && {
      [`${SECURE_STORAGE_PREFIX}pepin-session`]: `${api.user.id} ${api.session.token}`,
    }),
  };
}

/** One device: a browser context with its own storage, position and session. */
export class Rider {
  private readonly consoleMessages: string[] = [];
  private readonly allowedPatterns = [
    FAILED_REQUEST_PATTERN,
    SHEET_INPUT_UNMOUNT_PATTERN,
    REDUCED_MOTION_PATTERN,
  ];

  private constructor(
    readonly page: Page,
    readonly api: ApiClient,
  ) {
    page.on('pageerror', (error) => this.consoleMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        this.consoleMessages.push(message.text());
      }
    });
  }

  static async create(browser: Browser, webUrl: string, api: ApiClient, options: RiderOptions) {
    const riderApi = options.email === undefined ? api : await api.signIn(options.email);
    const localStorage = Object.entries(buildLocalStorage(riderApi, options)).map(
      ([name, value]) => ({ name, value }),
    );
    const context = await browser.newContext({
      baseURL: webUrl,
      viewport: options.viewport ?? getDefaultViewport(),
      deviceScaleFactor: Number(process.env.E2E_SCALE ?? 1),
      // Far from Paris, so that a time shown in the device's zone fails a test.
      timezoneId: 'America/Los_Angeles',
      reducedMotion: 'reduce',
      geolocation: options.position && toGeolocation(options.position),
      permissions: options.position && ['geolocation'],
      storageState: { cookies: [], origins: [{ origin: webUrl, localStorage }] },
    });
    // A development bundle opens Metro's sockets, and no Metro is running.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    return new Rider(await context.newPage(), riderApi);
  }

  async goto(pagePath: string): Promise<void> {
    await this.page.goto(pagePath);
  }

  async moveTo(position: RiderPosition): Promise<void> {
    await this.page.context().setGeolocation(toGeolocation(position));
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  allowConsoleError(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  /** Writes screenshots/<name>.png. */
  async capture(name: string): Promise<void> {
    // Steps find controls by their French labels, so only the picture is taken in E2E_LANGUAGE.
    const isEnglish = process.env.E2E_LANGUAGE === 'en';
    if (isEnglish) {
      await this.setLanguage('en');
    }
    await this.page.waitForTimeout(CAPTURE_SETTLE_MS);
    await this.page.screenshot({
      path: path.resolve(ROOT_DIRECTORY, process.env.E2E_OUTPUT ?? 'screenshots', `${name}.png`),
    });
    if (process.env.E2E_AXE) {
      await this.checkAccessibility(name);
    }
    if (isEnglish) {
      await this.setLanguage('fr');
    }
  }

  /** Closes the device and returns the console errors and warnings that were not allowed. */
  async close(): Promise<string[]> {
    await this.page.context().close();
    return this.consoleMessages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }

  private async setLanguage(language: Language): Promise<void> {
    await this.page.evaluate(
      (eventType) => window.dispatchEvent(new Event(eventType)),
      LANGUAGE_EVENT_PREFIX + language,
    );
  }

  private async checkAccessibility(name: string): Promise<void> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      // A keyboard rule: a phone scrolls by touch and by screen-reader gestures.
      .disableRules('scrollable-region-focusable')
      .analyze();
    const summaries = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
    expect.soft(summaries, `axe violations in ${name}`).toEqual([]);
  }
}
