import type { Page } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import { en } from '@/frontend/i18n/locales/en';
import { ko } from '@/frontend/i18n/locales/ko';
import { fillSignUp, findSchool, pick } from './support/account';
import { button, inspect, press, see } from './support/page';
import { LANGUAGES, webApp } from './support/webApp';

const web = webApp();

/** Texts that reach past the sides of the window. */
const textsCutOff = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > innerWidth;
      })
      .map((text) => text.textContent),
  );

const devices = LANGUAGES.flatMap((language) => [390, 320].map((width) => ({ language, width })));

describe.each(devices)(
  'account screens pass axe in $language, $width wide',
  ({ language, width }) => {
    const texts = { ko, en }[language];
    const { auth, join, settings, schoolCode, common, errors } = texts;
    const device = { language, viewport: { width, height: width === 320 ? 568 : 844 } };
    const newSchool = () =>
      web.backend.newSchool({
        name: language === 'ko' ? '서울한빛초등학교' : 'Hanbit Elementary School',
      });

    async function look(page: Page, words: string, name: string) {
      await see(page, words);
      await inspect(page, `${name}-${language}-${width}`);
      expect(await textsCutOff(page)).toEqual([]);
    }

    test('before signing in', async () => {
      const page = await web.open(null, device);
      await look(page, auth.haveAccount, 'welcome');
      await fillSignUp(page, 'student', 2018, texts);
      await look(page, auth.createAccount, 'sign-up');
      await press(page, auth.createAccount);
      await look(page, auth.consent.finish, 'consent');
      await press(page, common.back);
      await page.getByRole('tab', { name: auth.signIn }).click();
      await press(page, auth.signIn);
      await look(page, errors.problem.required, 'sign-in');
      await press(page, auth.forgot);
      await look(page, auth.reset.submit, 'reset');
    });

    test('joining as a student, and picking a class a year later', async () => {
      const school = await newSchool();
      const page = await web.open(await web.backend.signUp('student'), device);
      await look(page, join.askStudent, 'join');
      await findSchool(page, school.code, texts);
      await press(page, join.join);
      await look(page, errors.notChosen, 'seat');
      await press(page, new RegExp(`^${common.seat.classLabel}: `));
      await page.getByRole('dialog').waitFor();
      await look(page, '99', 'class-picker');

      const student = await school.addStudent();
      await school.admin.call('startSchoolYear');
      const nextYear = await web.open(student, device);
      await look(nextYear, join.pickClass.title, 'pick-class');
      await pick(nextYear, common.seat.classLabel, 5);
      await pick(nextYear, common.seat.numberLabel, 7);
      await press(nextYear, join.pickClass.submit);
      await expect
        .poll(() => student.call('me'))
        .toMatchObject({ grade: 4, classNo: 5, number: 7 });
    });

    test('joining as a teacher', async () => {
      const page = await web.open(await web.backend.signUp('teacher'), device);
      await look(page, join.askTeacher, 'join-teacher');
      await press(page, new RegExp(`^${join.register.title}`));
      await page.getByRole('checkbox').click();
      await look(page, join.register.holidaySet.none, 'register');
      await press(page, common.back);
      await findSchool(page, (await newSchool()).code, texts);
      await look(page, join.approvalNote, 'ask-to-join');
      await press(page, join.ask);
      await look(page, join.waiting.title, 'waiting');
      await press(page, join.waiting.withdraw);
      await press(page.getByRole('dialog'), join.waiting.withdraw);
      await see(page, join.askTeacher);
    });

    test('the school code, Settings and its sheets', async () => {
      const { admin } = await newSchool();
      const board = await web.open(admin, { ...device, path: 'school-code' });
      await look(board, schoolCode.howTo, 'school-code');

      const page = await web.open(admin, { ...device, path: 'settings' });
      await look(page, settings.privacy, 'settings');
      const { editNickname, homeroom, password, signOut, leave, remove } = settings;
      const rows = [
        editNickname,
        ...[homeroom, password, settings.language, signOut, leave, remove].map(
          ({ title }) => title,
        ),
      ];
      for (const [index, row] of rows.entries()) {
        await press(page, new RegExp(`^${row}`));
        await button(page, common.close).hover();
        await look(page, row, `settings-sheet-${index}`);
        await press(page, common.close);
      }
      await press(page, settings.privacy);
      await look(page, auth.data.what.detail, 'privacy');
    });
  },
);
