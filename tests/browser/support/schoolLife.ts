import type { Locator, Page } from 'playwright-core';
import { datesIn } from '@/domain/dates';
import { doCheck, type Backend, type Person, type TestSchool } from '../../support/backend';

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export const textbox = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });

export async function addClass(school: TestSchool, size: number, grade: number, classNo: number) {
  const students = [];
  for (let number = 1; number <= size; number += 1)
    students.push(await school.addStudent({ grade, classNo, number }));
  return students;
}

/** Checks on each open day of a period, and leaves the clock on its last. */
export async function checkDaily(
  backend: Backend,
  student: Person,
  from: string,
  through: string,
  marksOn = (_date: string) => '',
) {
  for (const date of datesIn({ from, through })) {
    backend.setTime(date);
    if ((await student.call('today')).status === 'open') await doCheck(student, marksOn(date));
  }
}
