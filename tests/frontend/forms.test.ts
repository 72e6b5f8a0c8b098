import { act, renderHook } from '@testing-library/react-native';
import { expect, test } from 'vitest';
import { calls } from '@/contract';
import { useAction } from '@/frontend/hooks/useAction';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { PASSWORD } from '../support/backend';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();
const sent = (line: string) => phone.api.requests.filter((request) => request.line === line);

async function placeForm() {
  const { admin } = await phone.backend.newSchool({ rules: '' });
  await phone.signIn(admin);
  const { result } = renderHook(() =>
    useCallForm('addPlace', {
      schema: calls.addPlace.body,
      defaults: { name: '' },
      toInput: (valid, id) => ({ body: { ...valid, id } }),
    }),
  );
  const submit = (name: string) =>
    act(() => {
      result.current.form.setValue('name', name, { shouldDirty: true });
      return result.current.submit();
    });
  const places = async () => (await admin.call('listRules')).places.map(({ name }) => name);
  return { result, submit, places };
}

test('a problem found on the device goes beside its field, and nothing is sent', async () => {
  const { result, submit } = await placeForm();
  await submit('x'.repeat(31));
  expect(result.current.form.getFieldState('name').error).toMatchObject({
    type: 'tooLong',
    message: '30',
  });
  expect(sent('POST /places')).toEqual([]);
});

test('a lost response keeps the values, and the retry saves once', async () => {
  const { result, submit, places } = await placeForm();
  phone.api.become({ kind: 'losingResponses' });
  await submit('Library');
  expect(result.current).toMatchObject({ failure: { code: 'unreachable' }, dirty: true });

  phone.api.become({ kind: 'working' });
  await act(() => result.current.retry());
  expect(result.current).toMatchObject({ failure: null, dirty: false });
  await submit('Gym');
  expect(await places()).toEqual(['Library', 'Gym']);
});

test('a refusal goes beside the field named for it', async () => {
  const { email } = await phone.backend.signUp('teacher');
  const { result } = renderHook(() =>
    useCallForm('signUp', {
      schema: calls.signUp.body,
      defaults: { email, password: PASSWORD, nickname: 'Again', birthYear: 1985, role: 'teacher' },
      toInput: (body) => ({ body }),
      fieldFor: { email_taken: 'email' },
    }),
  );
  await act(() => result.current.submit());
  expect(result.current.form.getFieldState('email').error?.message).toMatch(
    /already has an account/,
  );
  expect(result.current.failure).toBeNull();
});

test('an action sends the same input once at a time, but different inputs side by side', async () => {
  await phone.signIn((await phone.backend.newSchool()).admin);
  const { result } = renderHook(() => useAction('addPlace'));
  await act(() =>
    Promise.all(['Gym', 'Gym', 'Library'].map((name) => result.current.run({ body: { name } }))),
  );
  expect(sent('POST /places').map(({ body }) => body.name)).toEqual(['Gym', 'Library']);
});

test('values edited after a lost response are not swallowed as a retry', async () => {
  const { submit, places } = await placeForm();
  phone.api.become({ kind: 'losingResponses' });
  await submit('Library');
  phone.api.become({ kind: 'working' });
  await submit('Gym');
  expect(await places()).toContain('Gym');
});
