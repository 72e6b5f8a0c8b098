import { expect, test } from 'vitest';
import { rulesOf } from '@/domain/rules';
import { checkQueue, refusalNotices } from '@/frontend/application/checkQueue';
import { handInCheck, sendQueuedChecks } from '@/frontend/application/checkSync';
import { cached } from '@/frontend/application/queries';
import { currentSession, endSession } from '@/frontend/application/session';
import { forgetDeletedAccount, sendBeforeSignOut, signOut } from '@/frontend/application/signOut';
import { doCheck } from '../support/backend';
import { device } from './support/device';
import type { Condition } from './support/inMemoryApi';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();
const MONDAY = '2027-03-08';

function handIn(date = MONDAY) {
  const { ruleSet, places } = cached('today')!;
  const answers = Object.fromEntries(rulesOf(places).map(({ id }) => [id, true]));
  return handInCheck(currentSession()!, { date, ruleSet, places, answers });
}

async function withQueuedCheck(condition: Condition = { kind: 'unreachable' }) {
  const { school, student } = await phone.signInNewStudent();
  phone.api.become(condition);
  expect(await handIn()).toEqual({ state: 'waiting' });
  phone.api.become({ kind: 'working' });
  return { school, student, points: async () => (await student.call('me')).points };
}

const attempts = () => phone.api.requests.filter(({ line }) => line === 'POST /checkins');

test.each<Condition>([
  { kind: 'unreachable' },
  { kind: 'losingResponses' },
  { kind: 'refusing', code: 'internal' },
  { kind: 'refusing', code: 'unavailable' },
  { kind: 'refusing', code: 'too_many_attempts' },
  { kind: 'intercepted', status: 200 },
  { kind: 'intercepted', status: 403 },
])('%o keeps the check, which is then sent as queued and paid once', async (condition) => {
  const { student, points } = await withQueuedCheck(condition);
  const [{ id }] = checkQueue.list(student.id) as [any];
  await sendQueuedChecks();

  expect(attempts().map(({ body }) => [body.id, body.queued])).toEqual([
    [id, false],
    [id, true],
  ]);
  expect(checkQueue.list(student.id)).toEqual([]);
  expect(await points()).toBe(100);
});

test('an expired session keeps the check for the next sign-in', async () => {
  const { student, points } = await withQueuedCheck({ kind: 'refusing', code: 'unauthenticated' });
  expect(currentSession()).toBeNull();
  await phone.signIn(student);
  await sendQueuedChecks();
  expect(await points()).toBe(100);
});

test('a check is never sent under another account, nor erased by it', async () => {
  const { school, student, points } = await withQueuedCheck();
  endSession();
  const other = await school.addStudent();
  await phone.signIn(other);
  await sendQueuedChecks();
  expect(attempts()).toHaveLength(1);
  await handIn();
  forgetDeletedAccount();
  expect([...device.storage.keys()].filter((key) => key.includes(other.id))).toEqual([]);

  await phone.signIn(student);
  await sendQueuedChecks();
  expect(await points()).toBe(100);
});

test('an answer that arrives after a change of student leaves the new one’s figures alone', async () => {
  const { school, student } = await phone.signInNewStudent();
  const release = phone.api.hold('POST /checkins');
  const delivery = handIn();
  endSession();
  await phone.signIn(await school.addStudent());
  release();

  expect(await delivery).toEqual({ state: 'accepted' });
  expect(cached('me')!.points).toBe(0);
  expect(cached('today')!.status).toBe('open');
  expect(checkQueue.list(student.id)).toEqual([]);
});

test('handing in twice, and sending from two places at once, makes one check', async () => {
  const { points } = await withQueuedCheck();
  await Promise.all([handIn(), sendQueuedChecks(), sendQueuedChecks()]);
  expect(attempts()).toHaveLength(2);
  expect(new Set(attempts().map(({ body }) => body.id)).size).toBe(1);
  expect(await points()).toBe(100);
});

test('a queued check is accepted with the rules that the device had', async () => {
  const { school, points } = await withQueuedCheck();
  await school.addRules('S', 'Hallway');
  await sendQueuedChecks();
  expect(await points()).toBe(100);
});

test('a check finished just before midnight and received just after is paid', async () => {
  const { student } = await phone.signInNewStudent();
  phone.backend.setTime('2027-03-09', '00:00:01');
  expect(await handIn()).toEqual({ state: 'accepted' });
  expect((await student.call('me')).points).toBe(100);
});

test('a late check leaves a notice and does not hold up the next', async () => {
  const { student, points } = await withQueuedCheck();
  phone.backend.setTime('2027-03-10');
  phone.api.become({ kind: 'unreachable' });
  await handIn('2027-03-10');
  await sendQueuedChecks();
  await sendQueuedChecks();
  phone.api.become({ kind: 'working' });
  await sendQueuedChecks();

  expect(refusalNotices.list(student.id)).toEqual([{ date: MONDAY, code: 'late' }]);
  expect(checkQueue.list(student.id)).toEqual([]);
  expect(await points()).toBe(100);
});

test('a day already checked on another device leaves a notice', async () => {
  const { student, points } = await withQueuedCheck();
  await doCheck(student);
  await sendQueuedChecks();
  expect(refusalNotices.list(student.id)).toEqual([{ date: MONDAY, code: 'already_checked' }]);
  expect(await points()).toBe(100);
});

test('signing out first sends the queue', async () => {
  const { points } = await withQueuedCheck();
  expect(await sendBeforeSignOut()).toBeNull();
  expect(await points()).toBe(100);
});

test('signing out offline says by when to return, and keeps only the queue', async () => {
  const { student } = await withQueuedCheck();
  phone.api.become({ kind: 'unreachable' });
  expect(await sendBeforeSignOut()).toEqual({ count: 1, signInBy: '2027-03-09' });
  signOut();
  expect([...device.storage.keys()].filter((key) => key.includes(student.id))).toEqual([
    `queue.${student.id}.${MONDAY}`,
  ]);
  expect([...device.keychain.values()].join()).not.toContain(student.token);
});

test('the background task sends the queue with no screen open', async () => {
  const { points } = await withQueuedCheck();
  await device.runBackgroundTask();
  expect(await points()).toBe(100);
});
