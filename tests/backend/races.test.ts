// The embedded database takes transactions in turn, so these bite hardest on PostgreSQL.
import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import {
  about,
  addReward,
  backendForFile,
  close,
  decide,
  deleteAccount,
  draftCheck,
  FRI,
  inTurn,
  join,
  MON,
  outcomes,
  PASSWORD,
  pointsOf,
  request,
  THU,
  times,
  TUE,
  WED,
} from './support/harness';

const backend = await backendForFile();
const ROUNDS = 6;

afterEach(async () => {
  const unbalanced = await backend.query(
    `select id from members m where points <> (select coalesce(sum(amount), 0) from ledger where (school_id, member_id) = (m.school_id, m.id))`,
  );
  expect(unbalanced).toEqual([]);
});

async function studentWith300() {
  backend.setTime(MON);
  const made = await backend.schoolWithStudent();
  await backend.checkOn(made.student, [MON, TUE, WED]);
  return made;
}

describe('checks', () => {
  test('25 submissions with different ids pay once', async () => {
    const { student } = await backend.schoolWithStudent();
    const check = await draftCheck(student);
    const sent = times(25, () =>
      student.call('submitCheck', { body: { ...check, id: randomUUID() } }),
    );
    expect(await outcomes(sent)).toEqual({ ok: 1, already_checked: 24 });
    expect(await pointsOf(student)).toBe(100);
  });

  test('25 submissions with one id all get the first result', async () => {
    const { student } = await backend.schoolWithStudent();
    const body = await draftCheck(student);
    const results = await Promise.all(times(25, () => student.call('submitCheck', { body })));
    expect(results).toEqual(
      times(25, () => ({ score: 100, earned: 100, bonus: 0, points: 100, streak: 1, badges: [] })),
    );
    expect(await pointsOf(student)).toBe(100);
  });

  test('closing Friday while Thursday’s checks arrive pays every bonus once', async () => {
    const school = await backend.newSchool();
    const students = await inTurn(8, () => school.addStudent());
    for (let week = 0; week < 4; week += 1) {
      const on = (weekday: number) =>
        new Date(Date.parse(MON) + (week * 7 + weekday) * 86_400_000).toISOString().slice(0, 10);
      await close(school.admin, on(0), on(2));
      backend.setTime(on(3));
      const body = await draftCheck(students[0]!);
      const sends = students.map(
        (student) => () => student.call('submitCheck', { body: { ...body, id: randomUUID() } }),
      );
      const all = [
        ...sends.slice(0, week * 2),
        () => close(school.admin, on(4)),
        ...sends.slice(week * 2),
      ];
      await Promise.all(all.map((send) => send()));
      expect(await Promise.all(students.map(pointsOf))).toEqual(times(8, () => 600 * (week + 1)));
    }
  });

  test('the week’s last two checks arriving together pay the bonus once', async () => {
    const school = await backend.newSchool();
    backend.setTime(THU);
    const students = await inTurn(ROUNDS, () => school.addStudent());
    backend.setTime(FRI);
    for (const student of students) {
      const check = await draftCheck(student);
      const results = await Promise.all(
        [THU, FRI].map((date) =>
          student.call('submitCheck', { body: { ...check, id: randomUUID(), date, queued: true } }),
        ),
      );
      expect(results.map(({ bonus }) => bonus).sort()).toEqual([0, 500]);
      expect(await student.call('me')).toMatchObject({ points: 700, streak: 2 });
    }
  });
});

describe('people', () => {
  test.each(['demote each other', 'step down', 'leave', 'delete their accounts'])(
    'two admins who %s at once leave one admin',
    async (action) => {
      for (let round = 0; round < 3; round += 1) {
        const { school, admin } = await backend.schoolWithStudent({ rules: '' });
        const admins = [admin, await school.addTeacher('admin')];
        const result = await outcomes(
          admins.map((actor, index) => {
            if (action === 'leave') return actor.call('leaveSchool');
            if (action === 'delete their accounts') return deleteAccount(actor);
            return actor.call('changeStaff', {
              ...about(action === 'step down' ? actor : admins[1 - index]!),
              body: { role: 'teacher' },
            });
          }),
        );
        expect(result).toEqual({
          ok: 1,
          [action === 'demote each other' ? 'forbidden' : 'last_admin']: 1,
        });
        expect(
          await backend.query(
            `select id from members where school_id = $1 and role = 'admin' and status = 'active'`,
            [school.id],
          ),
        ).toHaveLength(1);
      }
    },
  );

  test('one seat goes to one student', async () => {
    const school = await backend.newSchool();
    const students = await inTurn(8, () => backend.signUp('student'));
    expect(await outcomes(students.map((student) => join(student, school)))).toEqual({
      ok: 1,
      seat_taken: 7,
    });
  });

  test('one student gets into one school', async () => {
    const schools = await inTurn(4, () => backend.newSchool({ rules: '' }));
    const student = await backend.signUp('student');
    expect(await outcomes(schools.map((school) => join(student, school)))).toEqual({
      ok: 1,
      forbidden: 3,
    });
  });

  test('one e-mail gets one account', async () => {
    expect(
      await outcomes(times(5, () => backend.signUp('teacher', { email: 'twice@example.com' }))),
    ).toEqual({ ok: 1, email_taken: 4 });
  });

  test('a new school year starts once', async () => {
    const { admin, student } = await backend.schoolWithStudent();
    expect(await outcomes(times(5, () => admin.call('startSchoolYear')))).toEqual({
      ok: 1,
      too_soon: 4,
    });
    expect((await student.call('me')).grade).toBe(4);
  });

  test('a reset code works once', async () => {
    const { admin, student } = await backend.schoolWithStudent();
    const { code, email } = await admin.call('issueStudentResetCode', about(student));
    const resets = times(5, () =>
      backend.anyone('resetPassword', { body: { email, code, password: PASSWORD } }),
    );
    expect(await outcomes(resets)).toEqual({ ok: 1, wrong_reset_code: 4 });
  });

  test('guesses sent together cannot pass the limit', async () => {
    const student = await backend.signUp('student');
    expect(await outcomes(times(30, () => backend.signIn(student, 'wrong')))).toEqual({
      wrong_credentials: 10,
      too_many_attempts: 20,
    });
  });

  test('a push token claimed by several sessions at once ends up with one', async () => {
    const students = await inTurn(8, () => backend.signUp('student'));
    for (let round = 0; round < ROUNDS; round += 1) {
      const token = `tablet-${round}`;
      expect(
        await outcomes(students.map(({ call }) => call('setPushToken', { body: { token } }))),
      ).toEqual({ ok: 8 });
      expect(
        await backend.query('select account_id from sessions where push_token = $1', [token]),
      ).toHaveLength(1);
    }
  });

  test('a message sent several times with one id is delivered once', async () => {
    const { admin, student } = await backend.schoolWithStudent();
    const body = { id: randomUUID(), kind: 'notice' as const, body: 'Sports day', audience: {} };
    expect(await outcomes(times(5, () => admin.call('sendMessage', { body })))).toEqual({ ok: 5 });
    expect((await student.call('inbox')).items).toHaveLength(1);
  });
});

describe('the store', () => {
  test('requests cannot overdraw a balance', async () => {
    const { admin, student } = await studentWith300();
    const reward = await addReward(admin, 200);
    expect(await outcomes(times(10, () => request(student, reward)))).toEqual({
      ok: 1,
      not_enough_points: 9,
    });
    expect(await pointsOf(student)).toBe(100);
  });

  test('requests cannot pass three pending', async () => {
    const { admin, student } = await studentWith300();
    const reward = await addReward(admin, 10);
    expect(await outcomes(times(10, () => request(student, reward)))).toEqual({
      ok: 3,
      too_many_pending: 7,
    });
  });

  test('an id sent by several students at once belongs to one of them', async () => {
    const school = await backend.newSchool();
    const students = await inTurn(6, () => school.addStudent());
    for (const student of students) await backend.checkOn(student, [MON]);
    const rewardId = await addReward(school.admin, 10);
    for (let round = 0; round < 3; round += 1) {
      const body = { id: randomUUID(), rewardId };
      expect(await outcomes(students.map(({ call }) => call('requestReward', { body })))).toEqual({
        ok: 1,
        forbidden: 5,
      });
    }
  });

  test('teachers cannot both approve the last item', async () => {
    const { school, admin, student } = await studentWith300();
    const teachers = [admin, await school.addTeacher(), await school.addTeacher()];
    const reward = await addReward(admin, 10, 1);
    const requests = await inTurn(3, () => request(student, reward));
    expect(
      await outcomes(requests.map(({ id }, index) => decide(teachers[index]!, id, 'approved'))),
    ).toEqual({ ok: 1, out_of_stock: 2 });
    expect((await admin.call('listRewards')).items).toMatchObject([{ stock: 0 }]);
  });

  test('teachers cannot refund twice, or refund what another approves', async () => {
    const { school, admin, student } = await studentWith300();
    const teacher = await school.addTeacher();
    const reward = await addReward(admin, 10);
    for (let round = 0; round < ROUNDS; round += 1) {
      const { id } = await request(student, reward);
      const decisions = [
        decide(admin, id, round % 2 ? 'approved' : 'rejected'),
        decide(teacher, id, 'rejected'),
      ];
      expect(await outcomes(decisions)).toEqual({ ok: 1, already_decided: 1 });
    }
    const approved = await student.call('listExchanges', { query: { status: 'approved' } });
    expect(await pointsOf(student)).toBe(300 - 10 * approved.items.length);
  });

  test('a request made while its reward is being deleted costs nothing', async () => {
    const { admin, student } = await studentWith300();
    for (let round = 0; round < ROUNDS; round += 1) {
      const id = await addReward(admin, 50);
      await outcomes([
        request(student, id),
        admin.call('deleteReward', { params: { id } }),
        request(student, id),
      ]);
      expect(await pointsOf(student)).toBe(300);
    }
  });
});
