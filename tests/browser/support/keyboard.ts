import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

/** What is wrong with the focus, if anything: it must be drawn, on screen and under no bar. */
const focusFault = (page: Page) =>
  page.evaluate(() => {
    const focused = document.activeElement!;
    if (focused === document.body) return null;
    const name = (focused.ariaLabel ?? focused.textContent)?.slice(0, 40);
    // A text field shows the focus with its frame and caret.
    if (!focused.matches('input, textarea') && getComputedStyle(focused).outlineStyle === 'none')
      return `"${name}" has no ring`;
    const { x, y, width, height } = focused.getBoundingClientRect();
    const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
    return focused.contains(onTop) ? null : `"${name}" is hidden`;
  });

export const expectFocusSeen = (page: Page) =>
  expect.poll(() => focusFault(page), { timeout: 3000 }).toBeNull();

export const hasFocus = (target: Locator) =>
  target.evaluate((element) => element === document.activeElement);

/** Tabs on to the target, checking the focus at each stop. */
export async function tabTo(target: Locator) {
  const page = target.page();
  for (let stops = 0; !(await hasFocus(target)); stops += 1) {
    expect(stops, `${target} cannot be reached`).toBeLessThan(100);
    await page.keyboard.press('Tab');
    await expectFocusSeen(page);
  }
}

export async function operate(target: Locator, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

export async function typeInto(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}
