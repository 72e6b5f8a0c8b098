import { beforeEach, expect, test } from 'vitest';
import { draftCheck, refusal } from '../support/backend';
import { answerRules, checkFromHome, ruleChoice } from './support/check';
import { button, gone, press, resume, screenshot, see } from './support/page';
import { webApp } from './support/webApp';

const web = webApp();
beforeEach(() => web.backend.setTime('2027-03-08'));

async function studentAtHome(rules = 'MRS', options = {}) {
  const school = await web.backend.newSchool({ rules });
  const student = await school.addStudent();
  return { school, student, page: await web.open(student, options) };
}

test('acceptance check 4: with no rules the check is closed with "No rules set yet"', async () => {
  const { school, page } = await studentAtHome('');
  await see(page, 'No rules set yet');
  expect(await button(page, 'Check now').count()).toBe(0);
  await press(page, 'Today’s check');
  await see(page, 'The check opens when your teachers add rules.');
  expect(await page.getByRole('radio').count()).toBe(0);

  await school.addRules('M');
  await resume(page);
  await see(page, 'Classroom rule 1');
});

test('acceptance check 6: 2 O and 1 X score 67 and pay 100, and a second submission is refused', async () => {
  const { student, page } = await studentAtHome();
  const otherDevice = await web.open(student, { path: 'check' });
  await answerRules(otherDevice, 'OOO');
  // It must not learn of the first check before it submits.
  await otherDevice.route('**/me', (route) => route.fulfill({ status: 503 }));

  await checkFromHome(page, 'OOX');
  await see(page, '+100P');
  await see(page, /^67$/);
  await press(page, 'Back to Home');
  await button(page, /^100P\s*My points$/).waitFor();
  await press(page, 'See my answers');
  await page.getByRole('img', { name: 'Not today' }).waitFor();
  expect(await page.getByRole('radio').count()).toBe(0);

  await press(otherDevice, 'Submit');
  await see(otherDevice, 'You had already checked that day.');
  await see(otherDevice, /^67$/);
  const again = student.call('submitCheck', { body: await draftCheck(student) });
  expect(await refusal(again)).toMatchObject({ code: 'already_checked' });
  expect((await student.call('me')).points).toBe(100);
});

test('acceptance check 7: with a holiday on Wednesday, +500 comes on Friday', async () => {
  web.backend.setTime('2026-06-01');
  const { student, page } = await studentAtHome('M');
  const days = {
    '01': '4 more days',
    '02': '3 more days',
    '04': '2 more days',
    '05': '1 more day',
  };
  for (const [day, toGo] of Object.entries(days).sort()) {
    web.backend.setTime(`2026-06-${day}`);
    await page.goto(`${web.origin}/app/`);
    await see(page, `${toGo} to +500P`);
    await see(page, 'Wed · Local election day');
    await checkFromHome(page, 'O');
    await see(page, 'Check complete!');
    expect(await page.getByRole('heading', { name: 'Weekly bonus' }).count()).toBe(
      day === '05' ? 1 : 0,
    );
  }
  await see(page, /^900P$/);
  await press(page, 'Back to Home');
  await press(page, 'Points history');
  await see(page, 'Week of Jun 1');
  expect((await student.call('me')).points).toBe(900);
});

test('acceptance check 8: a day that the admin closed shows its reason, and nobody is reminded', async () => {
  const { school, student, page } = await studentAtHome();
  await see(page, '5 more days to +500P');
  await school.admin.call('closeDays', {
    params: { date: '2027-03-09' },
    body: { kind: 'closure', label: 'Founders’ Day' },
  });
  await resume(page);
  await see(page, 'Tue · Founders’ Day');

  web.backend.setTime('2027-03-09', '16:00:00');
  await resume(page);
  await page.getByRole('heading', { name: 'Founders’ Day' }).waitFor();
  await see(page, 'Next school day: Wednesday, March 10');
  expect(await button(page, 'Check now').count()).toBe(0);
  await web.backend.runJob('reminders');
  expect(web.backend.pushes.sent.flatMap(({ audience }) => audience.userIds)).not.toContain(
    student.id,
  );
});

test('a bonus paid by a later calendar edit is announced once', async () => {
  web.backend.setTime('2027-03-11');
  const { school, student, page } = await studentAtHome('M');
  await checkFromHome(page, 'O');
  await see(page, 'Check complete!');
  web.backend.setTime('2027-03-15');
  await school.admin.call('closeDays', {
    params: { date: '2027-03-12' },
    body: { kind: 'closure', label: 'Snow' },
  });

  await page.goto(`${web.origin}/app/`);
  await see(page, 'A weekly bonus arrived: +500P');
  await screenshot(page, 'late-bonus');
  await press(page, 'Close');
  await gone(page, 'A weekly bonus arrived');
  await expect.poll(async () => (await student.call('today')).unannouncedWeeks).toEqual([]);
});

test.each([
  { width: 390, height: 844 },
  { width: 320, height: 568 },
])(
  '12 rules take 14 taps from Home, with no scrolling by hand, at $width wide',
  async (viewport) => {
    const school = await web.backend.newSchool({ rules: '' });
    await school.admin.call('addStarterRules', { body: { language: 'en' } });
    const page = await web.open(await school.addStudent(), { viewport });
    const targets = [
      button(page, 'Check now'),
      ...Array.from({ length: 12 }, (_, index) => ruleChoice(page, index, 'O')),
      button(page, 'Submit'),
    ];

    for (const target of targets) {
      // Playwright's own click would scroll to it, so wait until a finger could reach it.
      const reachable = () =>
        target.evaluate((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
        });
      await expect.poll(reachable).toBe(true);
      await target.click();
    }
    await see(page, 'Check complete!');
  },
);

test('a draft survives closing the tab, and the jump finds the rule that was skipped', async () => {
  const { student, page } = await studentAtHome('MRSMRSMR', { path: 'check' });
  for (const index of [0, 1, 3, 4, 5, 6, 7]) await ruleChoice(page, index, 'X').click();
  const reopened = await page.context().newPage();
  await page.close();
  await web.signIn(reopened, student, 'check');

  await see(reopened, '7 / 8');
  expect(await button(reopened, 'Submit').isDisabled()).toBe(true);
  await ruleChoice(reopened, 7, 'O').click();
  await press(reopened, /^1 left/);
  await expect
    .poll(async () => (await ruleChoice(reopened, 2, 'O').boundingBox())!.y)
    .toSatisfy((y) => y > 100 && y < 700);
});

test('the check works by keyboard alone', async () => {
  const { page } = await studentAtHome('MR', { path: 'check' });
  await ruleChoice(page, 0, 'O').focus();
  for (const key of ['Space', 'Tab', 'Tab', 'Tab', 'Enter', 'Tab', 'Enter'])
    await page.keyboard.press(key);
  await see(page, 'You kept 1 of 2.');
});

test('the result has confetti, unless motion is reduced', async () => {
  for (const [reducedMotion, bursts] of [
    ['no-preference', 1],
    ['reduce', 0],
  ] as const) {
    const { page } = await studentAtHome('M', { reducedMotion });
    await checkFromHome(page, 'O');
    await see(page, 'Check complete!');
    expect(await page.getByTestId('confetti').count()).toBe(bursts);
    await screenshot(page, `celebration-${reducedMotion}`);
  }
});
