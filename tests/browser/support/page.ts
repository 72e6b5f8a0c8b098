import { join } from 'node:path';
import axe from 'axe-core';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

type Words = string | RegExp;

// Screens lower in the stack stay in the document, hidden.
const shown = (within: Page | Locator, words: Words) =>
  within.getByText(words).filter({ visible: true }).first();

/** Waits until this text, or text that contains it, is on screen. */
export const see = (within: Page | Locator, words: Words) => shown(within, words).waitFor();

export const gone = (within: Page | Locator, words: Words) =>
  shown(within, words).waitFor({ state: 'detached' });

/** A string must be the button's whole name. */
export const button = (within: Page | Locator, name: Words) =>
  within.getByRole('button', { name, exact: true });

export const press = (within: Page | Locator, name: Words) => button(within, name).click();

/** Has the app catch up with the server now, as on returning to its tab, rather than at its next poll. */
export const resume = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Makes the API unreachable from this device, while the app's own files still load. */
export async function cutOffApi(page: Page) {
  const isApi = ({ pathname }: URL) => !pathname.startsWith('/app/');
  await page.context().route(isApi, (route) => route.abort('internetdisconnected'));
  return async function reconnect() {
    await page.context().unroute(isApi);
    if (!page.isClosed()) await page.evaluate(() => window.dispatchEvent(new Event('online')));
  };
}

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => (window as unknown as { axe: typeof axe }).axe.run({ runOnly }),
    WCAG_22_AA,
  );
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect(found).toEqual([]);
}

/** Saves a picture if SCREENSHOT_DIR is set. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(folder, `${name}.png`) });
}

/** Both of the above, for a screen that has settled. */
export async function inspect(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
}
