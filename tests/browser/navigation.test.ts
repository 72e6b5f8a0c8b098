import { expect, test } from 'vitest';
import { button, gone, inspect, press, resume, see } from './support/page';
import { LANGUAGES, webApp } from './support/webApp';

const web = webApp();

test('each screen has an address and a title, and the browser’s Back follows them', async () => {
  const page = await web.open(await (await web.backend.newSchool()).addStudent());
  const whereIs = (path: string, title: string) =>
    expect
      .poll(async () => [new URL(page.url()).pathname, await page.title()])
      .toEqual([`/app/${path}`, `${title} · School Check`]);

  await press(page, 'Rankings');
  await whereIs('rankings', 'Rankings');
  await press(page, 'Settings');
  await whereIs('settings', 'Settings');
  await page.goBack();
  await whereIs('rankings', 'Rankings');
  await page.goBack();
  await whereIs('home', 'Home');

  await page.goto(`${web.origin}/app/points`);
  await press(page, 'Back');
  await see(page, 'How was today?');
});

test.each(['rules', 'students/someone', 'students', 'sign-in', 'no/such/page'])(
  'a student who opens /app/%s gets Home',
  async (path) => {
    const page = await web.open(await (await web.backend.newSchool()).addStudent(), { path });
    await button(page, 'Check now').waitFor();
    expect(await button(page, 'Back').count()).toBe(0);
  },
);

test.each(LANGUAGES)(
  'the staff menu passes axe and closes on a tap outside, in %s',
  async (language) => {
    const { admin } = await web.backend.newSchool();
    const page = await web.open(admin, { language });
    await press(page, /^(Menu|메뉴)$/);
    const menu = page.getByRole('dialog');
    await button(menu, /^(Rules|규칙)$/).waitFor();
    await inspect(page, `staff-menu-${language}`);
    await page.mouse.click(20, 200);
    await menu.waitFor({ state: 'detached' });
  },
);

test('losing the admin role closes the admin’s screens in an open app', async () => {
  const school = await web.backend.newSchool();
  const second = await school.addTeacher('admin');
  const page = await web.open(second, { path: 'rules' });
  await see(page, 'Classroom rule 1');

  await school.admin.call('changeStaff', {
    params: { userId: second.id },
    body: { role: 'teacher' },
  });
  await resume(page);
  await gone(page, 'Classroom rule 1');
  await press(page, 'Menu');
  await button(page.getByRole('dialog'), 'Praise').waitFor();
  expect(await button(page.getByRole('dialog'), 'Rules').count()).toBe(0);
});

test('a message reaches an open app with no help', async () => {
  const school = await web.backend.newSchool();
  const page = await web.open(await school.addStudent(), { prepare: (tab) => tab.clock.install() });
  await see(page, 'How was today?');
  await school.admin.call('sendMessage', {
    body: { kind: 'notice', title: 'Sports day', body: 'Bring a hat.', audience: {} },
  });
  await page.clock.runFor(15_000);
  await see(page, 'Sports day');
  await button(page, 'Inbox, new messages').waitFor();
});

test('a failed download of the signed-in screens can be tried again', async () => {
  const student = await (await web.backend.newSchool()).addStudent();
  const page = await web.open(student, {
    prepare: (tab) => tab.route('**/SignedIn-*.js', (route) => route.abort(), { times: 1 }),
  });
  await press(page, 'Try again');
  await see(page, 'How was today?');
});

test('a demo server says so on every screen', async () => {
  const health = {
    json: { status: 'ok', demo: true },
    headers: { 'x-server-time': String(web.backend.now().getTime()) },
  };
  const student = await (await web.backend.newSchool()).addStudent();
  const page = await web.open(student, {
    prepare: (tab) => tab.route('**/health', (route) => route.fulfill(health)),
  });
  await see(page, 'How was today?');
  await see(page, 'This is a demo.');
  await inspect(page, 'demo');
  await student.call('signOut');
  await resume(page);
  await gone(page, 'How was today?');
  await see(page, 'This is a demo.');
});

test('a tab loads again when it is returned to', async () => {
  const school = await web.backend.newSchool();
  const page = await web.open(await school.addStudent(), {
    path: 'store',
    prepare: (tab) => tab.clock.install(),
  });
  const addReward = (name: string) =>
    school.admin.call('addReward', { body: { name, kind: 'snack', cost: 100 } });
  await page.waitForLoadState('networkidle');
  await press(page, 'Home');
  await addReward('Rice cake');
  await page.clock.runFor(11_000);
  await press(page, 'Store');
  await see(page, 'Rice cake');
});

test('typed text is not lost to Back without a question', async () => {
  const page = await web.open((await web.backend.newSchool()).admin);
  await press(page, 'Menu');
  await press(page.getByRole('dialog'), 'Notice');
  const title = page.getByRole('textbox').first();
  await title.fill('Sports day');
  await page.goBack();
  await press(page, 'Keep editing');
  expect(await title.inputValue()).toBe('Sports day');

  await press(page, 'Back');
  await press(page, 'Discard');
  await expect.poll(() => page.url()).toMatch(/\/app\/home$/);
});
