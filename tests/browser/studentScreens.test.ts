import { describe, test } from 'vitest';
import { doCheck } from '../support/backend';
import { answerRules, checkFromHome } from './support/check';
import { cutOffApi, inspect, press, resume, see } from './support/page';
import { LANGUAGES, webApp } from './support/webApp';
import { en } from '@/frontend/i18n/locales/en';
import { ko } from '@/frontend/i18n/locales/ko';

const web = webApp();

describe.each(LANGUAGES)('a student’s screens pass axe in %s', (language) => {
  const { home, check, navigation, points, common } = { ko, en }[language];

  async function oneCheckFromTheBonus() {
    web.backend.setTime('2026-06-01');
    const school = await web.backend.newSchool({ rules: '' });
    await school.admin.call('addStarterRules', { body: { language } });
    const student = await school.addStudent({ nickname: language === 'ko' ? '하늘' : 'Haneul' });
    for (const date of ['2026-06-01', '2026-06-02', '2026-06-04']) {
      web.backend.setTime(date);
      await doCheck(student);
    }
    web.backend.setTime('2026-06-05');
    return { school, student };
  }

  test('Home, the check, its result and the points history', async () => {
    const { school, student } = await oneCheckFromTheBonus();
    const body =
      language === 'ko'
        ? '복도에서 사뿐사뿐 걸었어요. 멋져요!'
        : 'You walked so calmly in the hallway!';
    await school.admin.call('sendMessage', {
      body: { kind: 'praise', body, audience: { userIds: [student.id] } },
    });
    const page = await web.open(student, { language });
    await see(page, body);
    await see(page, home.open.title);
    await inspect(page, `home-${language}`);

    await press(page, home.open.action);
    await answerRules(page, 'OX');
    await inspect(page, `check-${language}`);
    await answerRules(page, 'OXOOOOOOOXOO');
    await press(page, check.submit);
    await see(page, check.result.bonusDetail);
    await inspect(page, `result-${language}`);

    await press(page, check.toHome);
    await press(page, navigation.title.Points);
    await see(page, points.kind.weeklyBonus);
    await inspect(page, `points-${language}`);
  });

  test('a waiting check, its late notice and a closed day, 320 wide', async () => {
    const { student } = await oneCheckFromTheBonus();
    const page = await web.open(student, { language, viewport: { width: 320, height: 640 } });
    await see(page, home.open.title);
    const reconnect = await cutOffApi(page);
    await press(page, home.open.action);
    await inspect(page, `check-narrow-${language}`);
    await press(page, common.back);
    await checkFromHome(page, 'OOOOOOOOOOOO');
    await see(page, check.result.saved);
    await inspect(page, `result-waiting-${language}`);
    await press(page, check.toHome);
    await inspect(page, `home-waiting-${language}`);

    web.backend.setTime('2026-06-07');
    await reconnect();
    await resume(page);
    await see(page, home.refused.late);
    await see(page, home.closed.weekend);
    await inspect(page, `home-closed-${language}`);
    await press(page, navigation.title.Check);
    await see(page, check.toHome);
    await inspect(page, `check-closed-${language}`);
  });
});
