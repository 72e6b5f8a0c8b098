import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/domain/dates';
import { canonicalTimeZone, instantAt, localDate, localHour } from '@/domain/schoolTime';

test.each([
  ['2027-03-07T14:59:59.999Z', 'Asia/Seoul', '2027-03-07', 23],
  ['2027-03-07T15:00:00Z', 'Asia/Seoul', '2027-03-08', 0],
  ['2027-03-14T09:59:59Z', 'America/Los_Angeles', '2027-03-14', 1],
  ['2027-03-14T10:00:00Z', 'America/Los_Angeles', '2027-03-14', 3],
  ['2027-11-08T07:59:59Z', 'America/Los_Angeles', '2027-11-07', 23],
  ['2027-12-31T10:00:00Z', 'Pacific/Kiritimati', '2028-01-01', 0],
  ['2027-03-07T18:14:59Z', 'Asia/Kathmandu', '2027-03-07', 23],
])('%s in %s is on %s, in hour %i', (instant, zone, date, hour) => {
  expect([localDate(new Date(instant), zone), localHour(new Date(instant), zone)]).toEqual([
    date,
    hour,
  ]);
});

test.each([
  ['2027-03-08', 'Asia/Seoul', '2027-03-08T07:00:00.000Z'],
  ['2027-03-13', 'America/Los_Angeles', '2027-03-14T00:00:00.000Z'],
  ['2027-03-14', 'America/Los_Angeles', '2027-03-14T23:00:00.000Z'],
  ['2027-11-07', 'America/Los_Angeles', '2027-11-08T00:00:00.000Z'],
  ['2027-04-03', 'Pacific/Auckland', '2027-04-03T03:00:00.000Z'],
  ['2027-04-04', 'Pacific/Auckland', '2027-04-04T04:00:00.000Z'],
  ['2027-10-03', 'Australia/Lord_Howe', '2027-10-03T05:00:00.000Z'],
])('16:00 on %s in %s is %s', (date, zone, instant) => {
  expect(instantAt(date, 16, zone).toISOString()).toBe(instant);
});

test('16:00 reads back as 16:00 on any date in any zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(zones, fc.integer({ min: 0, max: 730 }), (timeZone, offset) => {
      const date = addDays('2027-01-01', offset);
      expect(instantAt(date, 16, timeZone).toLocaleString('sv-SE', { timeZone })).toBe(
        `${date} 16:00:00`,
      );
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('zone names are checked and respelt', () => {
  expect(canonicalTimeZone('asia/seoul')).toBe('Asia/Seoul');
  expect(canonicalTimeZone('Seoul')).toBeNull();
});
