import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { chromiumPath } from '../../../scripts/chromium';
import { startBackend, type Backend, type Person } from '../../support/backend';

export type Language = 'ko' | 'en';
export const LANGUAGES: Language[] = ['ko', 'en'];

export interface OpenOptions extends BrowserContextOptions {
  language?: Language;
  /** The part of the address after /app/. */
  path?: string;
  /** Runs before the app first loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

function webDir() {
  const folder = resolve(process.env.WEB_DIR ?? 'dist/web');
  if (!existsSync(join(folder, 'index.html')))
    throw new Error(`There is no web build in ${folder}. Run "npm run build", or set WEB_DIR.`);
  return folder;
}

/**
 * Call once at the top of a test file: starts the real server and Chromium for it.
 * A test fails if one of its pages throws.
 */
export function webApp(
  options: { server?: Parameters<typeof startBackend>[0]; chromiumArgs?: string[] } = {},
) {
  let browser: Browser;
  const pageErrors: string[] = [];

  const web = {
    backend: undefined as unknown as Backend,
    origin: '',

    /** A new device with the app open, signed in as `person` unless that is null. */
    async open(
      person: Pick<Person, 'id' | 'token'> | null,
      { language = 'en', path = '', prepare, ...device }: OpenOptions = {},
    ) {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: language === 'ko' ? 'ko-KR' : 'en-US',
        timezoneId: 'Asia/Seoul',
        reducedMotion: 'reduce',
        ...device,
      });
      context.setDefaultTimeout(20_000);
      context.on('weberror', (thrown) => pageErrors.push(String(thrown.error().stack)));
      const page = await context.newPage();
      await prepare?.(page);
      await (person ? web.signIn(page, person, path) : page.goto(`${web.origin}/app/${path}`));
      return page;
    },

    /** Gives a tab this person's session without the sign-in form, and loads the app. */
    async signIn(page: Page, { id, token }: Pick<Person, 'id' | 'token'>, path = '') {
      await page.goto(`${web.origin}/app/page.css`);
      const session = JSON.stringify({ userId: id, token, stay: false });
      await page.evaluate((text) => sessionStorage.setItem('session', text), session);
      await page.goto(`${web.origin}/app/${path}`);
    },
  };

  beforeAll(async () => {
    [web.backend, browser] = await Promise.all([
      startBackend({ webDir: webDir(), ...options.server }),
      chromium.launch({ executablePath: chromiumPath(), args: options.chromiumArgs }),
    ]);
    web.origin = await web.backend.app.listen({ host: '127.0.0.1', port: 0 });
  });

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await web.backend?.close();
  });

  return web;
}
