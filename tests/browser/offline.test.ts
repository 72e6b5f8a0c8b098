import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import type { Person } from '../support/backend';
import { answerRules, checkFromHome } from './support/check';
import { button, cutOffApi, gone, press, resume, see } from './support/page';
import { webApp } from './support/webApp';

const web = webApp();
beforeEach(() => web.backend.setTime('2027-03-08'));

const pointsOf = async (student: Person) => (await student.call('me')).points;

async function studentAtHome(options = {}) {
  const school = await web.backend.newSchool();
  const student = await school.addStudent();
  const page = await web.open(student, options);
  await see(page, 'How was today?');
  return { school, student, page };
}

async function checkOffline(page: Page) {
  const reconnect = await cutOffApi(page);
  await checkFromHome(page, 'OOX');
  await see(page, '+100P waiting');
  return reconnect;
}

test('a retry after a lost response shows the first result and pays once', async () => {
  const { student, page } = await studentAtHome();
  await page.route('**/checkins', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await checkFromHome(page, 'OOX');
  await expect.poll(() => pointsOf(student)).toBe(100);

  await resume(page);
  await see(page, 'Check complete!');
  await see(page, /^67$/);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('queue.');
  expect(await pointsOf(student)).toBe(100);
  expect(await page.getByText('wasn’t saved').count()).toBe(0);
});

test('offline, the app opens, takes the check, keeps it over a reload and sends it on reconnecting', async () => {
  const { student, page } = await studentAtHome();
  const reconnect = await cutOffApi(page);
  await page.reload();
  await see(page, 'You can still check.');
  await checkFromHome(page, 'OOX');
  await see(page, 'Saved on this device');
  await page.reload();
  await press(page, 'Back to Home');
  await see(page, 'Open the app online by 11:59 PM on Tuesday, March 9.');
  expect(await pointsOf(student)).toBe(0);

  await reconnect();
  await button(page, /^100P\s*My points$/).waitFor();
  await gone(page, '+100P waiting');
  expect(await pointsOf(student)).toBe(100);
});

test('with the network wholly gone, an open app still shows every tab', async () => {
  const { page } = await studentAtHome();
  const saved = () => page.evaluate(() => Object.values(sessionStorage).join());
  for (const name of ['growth', 'rankings', 'listRewards', 'listExchanges'])
    await expect.poll(saved).toContain(name);
  await page.context().setOffline(true);
  for (const tab of ['Growth', 'Rankings', 'Store']) {
    await press(page, tab);
    await page.getByRole('heading', { level: 1, name: tab }).waitFor();
    await see(page, 'Showing the last saved copy.');
  }
  await press(page, 'Today’s check');
  await see(page, 'Classroom rule 1');
});

test('a check that arrives too late shows a notice until it is dismissed', async () => {
  const { student, page } = await studentAtHome();
  const reconnect = await checkOffline(page);
  await press(page, 'Back to Home');
  web.backend.setTime('2027-03-10', '00:00:00');
  await reconnect();
  await see(page, 'Your Mar 8 check wasn’t saved');
  await page.reload();
  await see(page, 'It arrived too late.');
  await press(page, 'Close');
  await gone(page, 'It arrived too late.');
  expect(await pointsOf(student)).toBe(0);
});

test('two students on one device each get their own check', async () => {
  const { school, student: first, page } = await studentAtHome();
  const second = await school.addStudent();
  const reconnect = await checkOffline(page);
  const [secondTab, firstAgain] = [await page.context().newPage(), await page.context().newPage()];
  await page.close();
  await reconnect();

  await web.signIn(secondTab, second);
  await checkFromHome(secondTab, 'XXX');
  await see(secondTab, 'You kept 0 of 3.');
  await see(secondTab, 'Check complete!');
  expect([await pointsOf(first), await pointsOf(second)]).toEqual([0, 100]);

  await web.signIn(firstAgain, first);
  await button(firstAgain, /^100P\s*My points$/).waitFor();
  expect((await first.call('today')).submitted?.result.score).toBe(67);
  expect(await pointsOf(second)).toBe(100);
});

test('two tabs share one queued check', async () => {
  const { student, page } = await studentAtHome();
  const other = await page.context().newPage();
  await web.signIn(other, student, 'check');
  await answerRules(other, 'O');
  const reconnect = await checkOffline(page);
  await see(other, 'Saved on this device');

  await reconnect();
  await resume(other);
  for (const tab of [page, other]) await see(tab, 'Check complete!');
  expect(await pointsOf(student)).toBe(100);
  expect(await other.getByText('wasn’t saved').count()).toBe(0);
});

test('an app left open past midnight moves to the new day, even offline', async () => {
  web.backend.setTime('2027-03-08', '23:58:00');
  const { student, page } = await studentAtHome({ prepare: (tab: Page) => tab.clock.install() });
  const reconnect = await checkOffline(page);
  await press(page, 'Back to Home');
  await page.clock.fastForward('03:00');
  await page.getByRole('heading', { name: 'How was today?' }).waitFor();
  await see(page, /^Tuesday, March 9$/);
  await checkFromHome(page, 'OOO');
  await see(page, '+200P waiting');

  web.backend.setTime('2027-03-09', '00:02:00');
  await reconnect();
  await see(page, 'Check complete!');
  expect(await student.call('me')).toMatchObject({ points: 200, streak: 2 });
});

test('a wrong device clock and zone do not change the school’s date', async () => {
  web.backend.setTime('2027-03-08', '08:30:00');
  const { student, page } = await studentAtHome({
    timezoneId: 'America/Los_Angeles',
    prepare: (tab: Page) => tab.clock.install({ time: '2019-12-28T12:00:00Z' }),
  });
  const reconnect = await cutOffApi(page);
  await page.reload();
  await see(page, /^Monday, March 8$/);
  await checkFromHome(page, 'OOO');
  await reconnect();
  await see(page, 'Check complete!');
  expect((await student.call('listPoints')).items).toMatchObject([{ date: '2027-03-08' }]);
});

test('reopening draws Home from the cache before any request returns', async () => {
  const { page } = await studentAtHome();
  const unanswered: string[] = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => void unanswered.push(route.request().url()),
  );
  await page.reload();
  await button(page, 'Check now').waitFor();
  await see(page, '5 more days to +500P');
  await expect.poll(() => unanswered).toContain(`${web.origin}/check/today`);
});
