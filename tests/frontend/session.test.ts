import { screen, waitFor } from '@testing-library/react-native';
import { expect, test } from 'vitest';
import { callQuery, pagedQuery, queryClient } from '@/frontend/application/queries';
import { currentSession } from '@/frontend/application/session';
import { request } from '@/frontend/services/api';
import { doCheck } from '../support/backend';
import { openApp } from './support/app';
import { device } from './support/device';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();

test('a wrong password leaves the session alone, and a revoked token ends it', async () => {
  const { student } = await phone.signInNewStudent();
  const wrong = await request('deleteAccount', { body: { password: 'not the password' } });
  expect(wrong).toMatchObject({ ok: false, failure: { code: 'wrong_credentials' } });
  expect(currentSession()).not.toBeNull();

  await student.call('signOut');
  await request('me', {});
  expect(currentSession()).toBeNull();
  expect(device.storage.has(`cache.${student.id}`)).toBe(false);
});

test('a refusal carries its field, problem and limit', async () => {
  await phone.signInNewStudent();
  expect(await request('rename', { body: { nickname: 'x' } })).toEqual({
    ok: false,
    failure: { code: 'invalid', field: 'nickname', problem: 'tooShort', limit: 2 },
  });
});

test('nothing that staff read about students is written to the device', async () => {
  const school = await phone.backend.newSchool();
  const student = await school.addStudent({ nickname: 'Private' });
  await doCheck(student);
  await phone.signIn(school.admin);
  const query = { studentId: student.id };
  await Promise.all([
    queryClient.fetchQuery(callQuery('student', { params: { userId: student.id } })),
    queryClient.fetchQuery(callQuery('growth', { query })),
    queryClient.fetchQuery(callQuery('dashboard', { query: {} })),
    queryClient.fetchInfiniteQuery(pagedQuery('listPoints', { query })),
    ...(['listStudents', 'listExchanges', 'inbox', 'listRewards'] as const).map((name) =>
      queryClient.fetchInfiniteQuery(pagedQuery(name, { query: {} })),
    ),
  ]);

  const saved = JSON.parse(device.storage.get(`cache.${school.admin.id}`)!);
  expect(saved.map(([[name]]: string[][]) => name).sort()).toEqual(['listRewards', 'me', 'today']);
  expect([...device.storage.values()].join()).not.toMatch(new RegExp(`Private|${student.id}`));
});

test('a 403 tells a removed student at once', async () => {
  const { school, student } = await phone.signInNewStudent();
  openApp();
  await screen.findByText('How was today?');
  await school.admin.call('markStudentLeft', { params: { userId: student.id } });
  await request('today', {});
  await waitFor(() => expect(screen.queryAllByText('How was today?')).toHaveLength(0));
  expect(currentSession()).not.toBeNull();
  expect(device.storage.get(`cache.${student.id}`)).not.toContain('Classroom rule');
});
