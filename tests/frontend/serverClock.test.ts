import { expect, onTestFinished, test, vi } from 'vitest';
import { request } from '@/frontend/services/api';
import { serverNow } from '@/frontend/services/serverClock';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();
const HOUR_MS = 3_600_000;

function setDeviceClock(hoursAhead: number) {
  vi.setSystemTime(phone.backend.now().getTime() + hoursAhead * HOUR_MS);
  onTestFinished(() => void vi.useRealTimers());
}

test.each([-30, 30])('a device clock that is %i hours off is corrected', async (hours) => {
  setDeviceClock(hours);
  await request('health', {});
  expect(serverNow()).toEqual(phone.backend.now());
});

test('an answer that is read only after a night’s sleep does not turn the clock back', async () => {
  setDeviceClock(2);
  await request('health', {});
  const wake = phone.api.hold();
  const answered = request('health', {});
  setDeviceClock(2 + 22);
  wake();

  expect(await answered).toMatchObject({ ok: true });
  expect(serverNow()).toEqual(new Date('2027-03-09T08:00:00+09:00'));
});
