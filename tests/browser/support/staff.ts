import type { Page } from 'playwright-core';
import { press } from './page';

/** A row or link whose name starts with these words. */
export const openRow = (page: Page, start: string) => press(page, new RegExp(`^${start}`));

export const calendarDay = (page: Page, date: string) =>
  page.getByRole('checkbox', { name: new RegExp(`${date}(,| )`) });

export const sheet = (page: Page) => page.getByRole('dialog');

export async function openStudent(page: Page, origin: string, nickname: string) {
  await page.goto(`${origin}/app/students`);
  await openRow(page, nickname);
}
