import type { IsoDate } from './dates';

export const DEFAULT_TIME_ZONE = 'Asia/Seoul';

// Intl directly: the date libraries need time-zone name formats that Hermes lacks.
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formats.set(timeZone, format);
  }
  return format;
}

/** The zone's wall clock at an instant, to the minute, read through the UTC getters. */
function wallClock(instant: Date, timeZone: string): Date {
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = formatFor(timeZone)
    .format(instant)
    .split(/\D+/)
    .map(Number);
  // With hour12 off, en-US writes midnight as 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

export const localDate = (instant: Date, timeZone: string): IsoDate =>
  wallClock(instant, timeZone).toISOString().slice(0, 10);

export const localHour = (instant: Date, timeZone: string): number =>
  wallClock(instant, timeZone).getUTCHours();

/** The instant at which the zone's clocks show this hour on this date. */
export function instantAt(date: IsoDate, hour: number, timeZone: string): Date {
  const wanted = Date.parse(date) + hour * 3_600_000;
  const corrected = (guess: number): number =>
    guess + wanted - wallClock(new Date(guess), timeZone).getTime();
  // The second pass settles days on which the offset changes.
  return new Date(corrected(corrected(wanted)));
}

/** The zone's name in its usual spelling, or null if there is no such zone. */
export function canonicalTimeZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}
