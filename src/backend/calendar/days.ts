import { randomUUID } from 'node:crypto';
import { between, sql, sum } from 'drizzle-orm';
import type { CallAnswer, ValidInput } from '@/contract';
import { LIMITS } from '@/contract/limits';
import { closingOn, isSchoolDay, type SchoolCalendar } from '@/domain/calendar';
import { datesIn, lengthInDays, type IsoDate, type Period } from '@/domain/dates';
import { holidayDataMissing } from '@/domain/holidays';
import { classDays, closures, schools } from '../db/schema';
import { onDates } from '../db/statements';
import { settleSchool } from '../points/settlement';
import { invalid } from '../refusal';
import { own, schoolScope, updateSchool, type SchoolScope } from '../schools/scope';
import { calendarWith, type Closure } from './load';

const withoutEntries = ({ school }: SchoolScope): SchoolCalendar =>
  calendarWith(school.holidays, [], []);

export function periodOf(from: IsoDate, through: IsoDate = from, field = 'through'): Period {
  if (through < from) throw invalid(field, 'endsBeforeStart', 'Is before the first date');
  const most = LIMITS.calendarSpanDays;
  if (lengthInDays({ from, through }) > most)
    throw invalid(field, 'tooMany', `Spans more than ${most} days`, most);
  return { from, through };
}

export async function listDays(
  scope: SchoolScope,
  period: Period,
): Promise<CallAnswer<'calendar'>> {
  return {
    items: datesIn(period).map((date) => {
      const closing = closingOn(scope.calendar, date);
      return { date, schoolDay: !closing, ...closing, entry: scope.closures.get(date) };
    }),
    holidayDataMissing: holidayDataMissing(scope.school.holidays, scope.today),
  };
}

/** The school's own entry, where nothing else closes the date. */
export function closureDeciding(scope: SchoolScope, date: IsoDate): Closure | undefined {
  const closure = scope.closures.get(date);
  return closure && isSchoolDay(withoutEntries(scope), date) ? closure : undefined;
}

export async function previewChange(
  scope: SchoolScope,
  period: Period,
  change: 'close' | 'reopen',
): Promise<CallAnswer<'previewCalendarChange'>> {
  const bare = withoutEntries(scope);
  const changing = datesIn(period).filter(
    (date) => isSchoolDay(bare, date) && scope.closures.has(date) === (change === 'reopen'),
  );
  const [held] = await scope.orm
    .select({ checks: sum(classDays.checks) })
    .from(classDays)
    .where(own(scope, classDays, onDates(sql.param(changing))));
  return { schoolDays: changing.length, checks: Number(held?.checks ?? 0) };
}

/** Pays what the change has made due, in its own transaction, and has the aggregates redone. */
async function settleChange(scope: SchoolScope, period: Period): Promise<void> {
  await updateSchool(scope, {
    revision: randomUUID(),
    scoredOn: sql`least(${schools.scoredOn}, ${period.from})`,
  });
  await settleSchool(await schoolScope(scope.orm, scope.school.id, scope.now), period);
}

export async function closeDays(
  scope: SchoolScope,
  period: Period,
  { kind, label }: ValidInput<'closeDays'>['body'],
): Promise<void> {
  await scope.orm
    .insert(closures)
    .values(
      datesIn(period).map((date) => ({
        schoolId: scope.school.id,
        date,
        kind,
        label,
        enteredOn: scope.today,
      })),
    )
    // An edit keeps `enteredOn`, which decides whether queued checks are still accepted.
    .onConflictDoUpdate({ target: [closures.schoolId, closures.date], set: { kind, label } });
  await settleChange(scope, period);
}

export async function reopenDays(scope: SchoolScope, period: Period): Promise<void> {
  await scope.orm
    .delete(closures)
    .where(own(scope, closures, between(closures.date, period.from, period.through)));
  await settleChange(scope, period);
}
