import { screen, waitFor } from '@testing-library/react-native';
import { afterEach, expect, test, vi } from 'vitest';
import { launch } from '@/frontend/application/launch';
import { serverNow } from '@/frontend/services/serverClock';
import sample from '../fixtures/phone-storage-1.0.json';
import { openApp, press } from './support/app';
import { device } from './support/device';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();
afterEach(() => void vi.useRealTimers());

const asText = (values: object) =>
  new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));

// The sample is never regenerated: phones in the field hold exactly this.
test('what release 1.0 stored on a phone opens whole', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(sample.deviceTime) });
  Object.assign(device, { storage: asText(sample.storage), keychain: asText(sample.keychain) });
  phone.api.become({ kind: 'unreachable' });
  launch();
  openApp();

  expect(serverNow()).toEqual(new Date('2027-03-11T10:00:00+09:00'));
  await screen.findByText(/안녕하세요, 하늘 님/);
  expect(screen.getByText('100P')).toBeOnTheScreen();
  expect(screen.getByText('+100P가 기다리고 있어요')).toBeOnTheScreen();
  expect(screen.getByText('3월 9일 체크가 저장되지 않았어요')).toBeOnTheScreen();

  await press('지금 체크하기');
  const chosen = await screen.findAllByRole('radio', { checked: true });
  expect(chosen.map(({ props }) => props.accessibilityLabel[0])).toEqual(['X', 'O']);

  const [, queued] = Object.entries<any>(sample.storage).find(([key]) => key.startsWith('queue.'))!;
  const { id, date, ruleSet, answers } = queued;
  await waitFor(() =>
    expect(phone.api.requests).toContainEqual({
      line: 'POST /checkins',
      token: 'sample-token',
      body: { id, date, ruleSet, answers, queued: true },
    }),
  );
  // Notifications were switched off.
  expect([device.timesAsked, device.scheduled.size]).toEqual([0, 0]);
});

test('damaged entries do not stop the app from opening', async () => {
  Object.assign(device, {
    storage: new Map(Object.keys(sample.storage).map((key) => [key, '{"cut'])),
    keychain: asText(sample.keychain),
  });
  phone.api.become({ kind: 'unreachable' });
  launch();
  openApp();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
