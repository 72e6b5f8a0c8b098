import type { Page } from 'playwright-core';
import { press } from './page';

export const ruleChoice = (page: Page, index: number, mark: string) =>
  page
    .getByRole('radiogroup')
    .nth(index)
    .getByRole('radio', { name: new RegExp(`^${mark},`) });

/** Answers the rules in order with marks such as "OOX". */
export async function answerRules(page: Page, marks: string) {
  for (const [index, mark] of [...marks].entries()) await ruleChoice(page, index, mark).click();
}

/** From Home to the result, in either language. */
export async function checkFromHome(page: Page, marks: string) {
  await press(page, /^(Check now|지금 체크하기)$/);
  await answerRules(page, marks);
  await press(page, /^(Submit|다 했어요)$/);
}
