import { describe, expect, test } from 'vitest';
import { draftReducer, EMPTY_DRAFT } from '@/frontend/application/checkDraft';
import { outdatedBy } from '@/frontend/application/meChanges';
import { NO_SESSION, sessionReducer } from '@/frontend/application/sessionReducer';
import { stageOf } from '@/frontend/application/stage';

describe('the session', () => {
  const session = { token: 'new', userId: 'a', stay: false };
  const signedIn = sessionReducer({ session: null, expired: true }, { type: 'started', session });

  test('expires when its own token is rejected', () => {
    expect(signedIn).toEqual({ session, expired: false });
    expect(sessionReducer(signedIn, { type: 'rejected', token: 'new' })).toEqual({
      session: null,
      expired: true,
    });
  });

  test('ignores the rejection of an earlier token', () => {
    expect(sessionReducer(signedIn, { type: 'rejected', token: 'old' })).toBe(signedIn);
    expect(sessionReducer(NO_SESSION, { type: 'rejected', token: undefined })).toBe(NO_SESSION);
  });

  test('has not expired after signing out', () => {
    expect(sessionReducer(signedIn, { type: 'signedOut' })).toEqual(NO_SESSION);
  });
});

describe('the draft', () => {
  const date = '2027-03-08';
  const rules = ['a', 'b', 'c'].map((id) => ({ id, value: 'M', text: id }) as const);
  const full = { date, rules, answers: { a: true, b: false, c: true } };

  test('takes and changes answers, but only to rules that are asked', () => {
    expect(draftReducer(full, { type: 'answered', ruleId: 'a', kept: false }).answers.a).toBe(
      false,
    );
    expect(draftReducer(EMPTY_DRAFT, { type: 'answered', ruleId: 'a', kept: true })).toBe(
      EMPTY_DRAFT,
    );
  });

  test('drops the answers to removed and reworded rules', () => {
    const changed = [rules[1]!, { ...rules[2]!, text: 'reworded' }];
    expect(draftReducer(full, { type: 'asked', date, rules: changed }).answers).toEqual({
      b: false,
    });
  });

  test('starts empty on a new day', () => {
    expect(draftReducer(full, { type: 'asked', date: '2027-03-09', rules }).answers).toEqual({});
  });
});

describe('the signed-in user', () => {
  const me: any = {
    status: 'active',
    role: 'student',
    classNo: 1,
    points: 0,
    school: { revision: '1' },
  };

  test.each([
    [{ status: 'unjoined', classNo: null }, 'unjoined'],
    [{ status: 'pending', role: 'teacher' }, 'pending'],
    [{ classNo: null }, 'classless'],
    [{}, 'student'],
    [{ role: 'admin', classNo: null }, 'staff'],
  ])('%o gets the %s screens', (change, stage) => {
    expect(stageOf({ ...me, ...change })).toBe(stage);
  });

  test('reloads only what a change touches', () => {
    expect(outdatedBy(me, { ...me, nickname: 'new' })).toEqual([]);
    expect(outdatedBy(me, { ...me, latestMessageId: 'm' })).toEqual(['inbox']);
    expect(outdatedBy(me, { ...me, points: 500 })).toContain('listPoints');
    expect(outdatedBy(me, { ...me, school: { revision: '2' } })).toContain('today');
    expect(outdatedBy(me, { ...me, role: 'teacher' })).toBe('all');
  });
});
