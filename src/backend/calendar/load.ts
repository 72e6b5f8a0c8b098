import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { buildCalendar, type ClosureKind, type SchoolCalendar } from '@/domain/calendar';
import type { DateSpan, IsoDate } from '@/domain/dates';
import { publicHolidays, type HolidaySet } from '@/domain/holidays';
import type { Orm } from '../db/engine';
import { param, statement } from '../db/statements';
import { inOwnSchool } from '../refusal';

export interface Closure {
  date: IsoDate;
  kind: ClosureKind;
  label: string;
  enteredOn: IsoDate;
}

export interface LoadedCalendar {
  calendar: SchoolCalendar;
  /** The school's own entries. */
  closures: ReadonlyMap<IsoDate, Closure>;
  ruledSpans: DateSpan[];
  hasRules: boolean;
}

// Keyed by revision, so an entry can be unused but never stale, in any number of processes.
const cache = new LRUCache<string, LoadedCalendar>({
  maxSize: 100_000,
  sizeCalculation: ({ calendar, closures }) => 1 + calendar.closed.size + closures.size,
});

const selectCalendar = statement<
  { schoolId: string },
  { ruledSpans: DateSpan[]; entries: Closure[] }
>(
  'calendar',
  sql`
    select ruled_spans as "ruledSpans", (
      select coalesce(json_agg(json_build_object('date', date, 'kind', kind, 'label', label, 'enteredOn', entered_on)), '[]')
      from closures where school_id = schools.id
    ) as entries
    from schools where id = ${param('schoolId')}`,
);

export function calendarWith(
  holidays: HolidaySet,
  entries: Closure[],
  ruledSpans: DateSpan[],
): SchoolCalendar {
  const ownDays = entries.map(({ date, kind, label }) => ({ date, reason: kind, label }));
  return buildCalendar([...publicHolidays(holidays), ...ownDays], ruledSpans);
}

export async function loadCalendar(
  orm: Orm,
  school: { id: string; revision: string; holidays: HolidaySet },
): Promise<LoadedCalendar> {
  const key = school.id + school.revision;
  const cached = cache.get(key);
  if (cached) return cached;
  const { ruledSpans, entries } = inOwnSchool(
    (await selectCalendar(orm, { schoolId: school.id }))[0],
  );
  const loaded = {
    calendar: calendarWith(school.holidays, entries, ruledSpans),
    closures: new Map(entries.map((entry) => [entry.date, entry])),
    ruledSpans,
    hasRules: ruledSpans.at(-1)?.through === null,
  };
  cache.set(key, loaded);
  return loaded;
}
