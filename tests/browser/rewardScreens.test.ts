import { describe, test } from 'vitest';
import { en } from '@/frontend/i18n/locales/en';
import { ko } from '@/frontend/i18n/locales/ko';
import { doCheck } from '../support/backend';
import { button, inspect, press, see } from './support/page';
import { addClass, checkDaily, tab, textbox } from './support/schoolLife';
import { LANGUAGES, webApp, type Language } from './support/webApp';

const web = webApp();

const WORDS = {
  ko: {
    name: '하늘',
    snack: '젤리 한 봉지',
    treat: '좋아하는 친구와 급식 먼저 먹기',
    title: '운동회 안내',
    body: '금요일에는 모자와 물통을 꼭 가져오세요.',
  },
  en: {
    name: 'Haneul',
    snack: 'Jelly',
    treat: 'First in the lunch line with a friend',
    title: 'Sports day',
    body: 'Bring a hat and a water bottle on Friday.',
  },
};
const MARKS = ['OXOOOOOOOXOO', 'XXOOXOOOOXOO', '', 'OXOOOOXOOOOX'];

async function busySchool(language: Language) {
  const words = WORDS[language];
  web.backend.setTime('2027-03-08');
  const school = await web.backend.newSchool({ rules: '' });
  const { admin } = school;
  await admin.call('addStarterRules', { body: { language } });
  const student = await school.addStudent({ nickname: words.name, number: 9 });
  const others = [
    ...(await addClass(school, 3, 3, 1)),
    ...(await addClass(school, 3, 3, 2)),
    ...(await addClass(school, 1, 4, 1)),
  ];
  for (const other of others) await doCheck(other, 'X');
  await checkDaily(
    web.backend,
    student,
    '2027-03-09',
    '2027-03-24',
    (date) => MARKS[Number(date.at(-1)) % MARKS.length]!,
  );
  web.backend.setTime('2027-03-25');

  const snack = await admin.call('addReward', {
    body: { name: words.snack, kind: 'snack', cost: 300, stock: 12 },
  });
  await admin.call('addReward', { body: { name: words.treat, kind: 'privilege', cost: 5000 } });
  for (const status of ['approved', 'rejected', null] as const) {
    const { id } = await student.call('requestReward', { body: { rewardId: snack.id } });
    if (status) await admin.call('decideExchange', { params: { id }, body: { status } });
  }
  await admin.call('sendMessage', {
    body: { kind: 'praise', body: words.treat, audience: { userIds: [student.id] } },
  });
  await admin.call('sendMessage', {
    body: { kind: 'notice', title: words.title, body: words.body, audience: {} },
  });
  return { admin, student };
}

describe.each(LANGUAGES)('growth, rankings, the store and messages pass axe in %s', (language) => {
  const { common, growth, rankings, store, messages, navigation } = { ko, en }[language];
  const words = WORDS[language];
  const viewport = { width: language === 'en' ? 320 : 390, height: 844 };

  test('for a student', async () => {
    const { student } = await busySchool(language);
    const page = await web.open(student, { language, viewport, path: 'growth' });
    await see(page, growth.insights.best);
    await inspect(page, `growth-${language}`);
    await page.getByText(growth.insights.attention).scrollIntoViewIfNeeded();
    await page.getByText(growth.calendar.title).evaluate((caption) => caption.scrollIntoView());
    await inspect(page, `growth-calendar-${language}`);
    await page.getByText(common.badge.perfect10.name).scrollIntoViewIfNeeded();
    await inspect(page, `growth-badges-${language}`);

    await press(page, navigation.tab.Rankings);
    await see(page, rankings.reason.tooFewStudents);
    await inspect(page, `rankings-${language}`);

    await press(page, navigation.tab.Store);
    await see(page, words.snack);
    await inspect(page, `store-${language}`);
    await press(page, `${store.request.action}: ${words.snack}`);
    await button(page, store.request.confirm).hover();
    await inspect(page, `store-request-${language}`);
    await press(page, common.cancel);
    await tab(page, store.view.mine).click();
    await see(page, store.status.approved);
    await inspect(page, `store-mine-${language}`);

    await press(page, common.inboxUnread);
    await page.getByRole('article').first().waitFor();
    await inspect(page, `inbox-${language}`);
  });

  test('for a teacher', async () => {
    const { admin } = await busySchool(language);
    const page = await web.open(admin, { language, viewport, path: 'store' });
    const inspectSheet = async (opener: string | RegExp, name: string) => {
      await press(page, opener);
      await button(page, common.close).hover();
      await inspect(page, `${name}-${language}`);
      await press(page, common.close);
    };
    await see(page, words.snack);
    await inspect(page, `requests-${language}`);
    await inspectSheet(new RegExp(`^${store.decide.approved.action}:`), 'approve');
    await inspectSheet(new RegExp(`^${store.decide.rejected.action}:`), 'reject');
    await tab(page, store.view.rewards).click();
    await see(page, words.treat);
    await inspect(page, `rewards-${language}`);
    await inspectSheet(store.edit.add, 'reward-add');
    await inspectSheet(`${common.delete}: ${words.snack}`, 'reward-delete');

    await web.signIn(page, admin, 'inbox');
    await page.getByRole('article').first().waitFor();
    await inspect(page, `sent-${language}`);

    await web.signIn(page, admin, 'praise');
    await page.getByRole('checkbox', { name: words.name }).click();
    await inspect(page, `praise-${language}`);

    await web.signIn(page, admin, 'notice');
    await textbox(page, messages.notice.title).fill(words.title);
    await press(page, common.send);
    await page.getByRole('alert').waitFor();
    await inspect(page, `notice-${language}`);
  });
});
