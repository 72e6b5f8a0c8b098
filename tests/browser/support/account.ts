import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { en } from '@/frontend/i18n/locales/en';
import { PASSWORD } from '../../support/backend';
import { press } from './page';

type Texts = typeof en;

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Picks one of the chips that are on screen. */
export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Opens a picker field and picks from its sheet. */
export async function pick(page: Page, label: string, option: string | number) {
  await press(page, new RegExp(`^${label}: `));
  await choose(page, String(option));
}

/** From Welcome to a filled-in sign-up form. Returns the e-mail. */
export async function fillSignUp(
  page: Page,
  role: 'student' | 'teacher',
  birthYear: number,
  { auth }: Texts = en,
) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await press(page, auth.startAs[role]);
  await field(page, auth.email).fill(email);
  await field(page, auth.password).fill(PASSWORD);
  await field(page, auth.nickname).fill('하늘');
  await field(page, auth.birthYear).fill(String(birthYear));
  return email;
}

/** From Welcome to a filled-in sign-in form. */
export async function fillSignIn(page: Page, email: string, password = PASSWORD) {
  await press(page, 'I already have an account');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
}

export async function findSchool(page: Page, code: string, { join }: Texts = en) {
  await field(page, join.code).fill(code);
  await press(page, join.find);
}

export async function pickSeat(page: Page, grade: number, classNo: number, number: number) {
  await choose(page, `Grade ${grade}`);
  await pick(page, 'Class', classNo);
  await pick(page, 'Number', number);
}
