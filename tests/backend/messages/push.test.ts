import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { inProcessClient } from '@/backend/http/inProcess';
import type { PushService } from '@/contract/push';
import { startBackend } from '../../support/backend';
import { backendForFile, MON, praise, TUE, type Person } from '../support/harness';

const send = vi.fn<PushService['send']>();
const backend = await backendForFile({ push: { send } });
const logged = vi.spyOn(backend.services.log, 'error');

const hold = (student: Person, token: string | null) =>
  student.call('setPushToken', { body: { token } });
const unpushed = () => backend.query('select id from messages where push_due_at is not null');

async function audienceOfPraise(teacher: Person, students: Person[]) {
  send.mockReset();
  const { id } = await praise(teacher, students);
  expect(await unpushed()).toEqual([]);
  expect(send).toHaveBeenCalledExactlyOnceWith(expect.anything(), {
    kind: 'praise',
    messageId: id,
    title: null,
    body: 'Well done',
  });
  return send.mock.calls[0]![0];
}

async function failedPraise() {
  const { admin, student } = await backend.schoolWithStudent();
  send.mockReset().mockRejectedValue(new Error('The vendor is down'));
  logged.mockClear();
  await praise(admin, [student]);
  expect(logged).toHaveBeenCalledOnce();
  return student;
}

async function retryAt(date: string, time: string) {
  backend.setTime(date, time);
  await backend.runJob('pushRetries');
  return send.mock.calls.length;
}

test('a shared tablet gets the pushes of whoever signed in last, and none after sign-out', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const classmate = await school.addStudent();
  await hold(student, 'tablet');
  expect(await audienceOfPraise(admin, [student])).toEqual({
    userIds: [student.id],
    tokens: ['tablet'],
  });
  await hold(classmate, 'tablet');
  expect((await audienceOfPraise(admin, [student])).tokens).toEqual([]);
  expect((await audienceOfPraise(admin, [classmate])).tokens).toEqual(['tablet']);
  await classmate.call('signOut');
  expect((await audienceOfPraise(admin, [classmate])).tokens).toEqual([]);
});

test('a failed push never blocks the message, and is retried until it goes out', async () => {
  const student = await failedPraise();
  expect((await student.call('inbox')).items).toHaveLength(1);
  expect(await retryAt(MON, '10:00:30')).toBe(1);
  expect(await retryAt(MON, '10:01:00')).toBe(2);
  send.mockResolvedValue();
  expect(await retryAt(MON, '10:05:00')).toBe(3);
  expect(await retryAt(MON, '12:00:00')).toBe(3);
});

test('after a day of failures it is left to the Inbox', async () => {
  await failedPraise();
  expect(await retryAt(TUE, '10:00:00')).toBe(2);
  expect(await unpushed()).toEqual([]);
});

test('a push that hangs does not hold up the answer, and a stopping server waits for it', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  const stopping = await startBackend({ engine: backend.engine, push: { send } });
  let finish = () => {};
  send.mockReset().mockReturnValue(new Promise<void>((resolve) => (finish = resolve)));
  await praise({ ...admin, call: inProcessClient(stopping.app, admin.token) }, [student]);
  expect((await student.call('inbox')).items).toHaveLength(1);

  const closed = stopping.close();
  expect(await Promise.race([closed, sleep(200, 'still open')])).toBe('still open');
  finish();
  await closed;
  expect(await unpushed()).toEqual([]);
});
