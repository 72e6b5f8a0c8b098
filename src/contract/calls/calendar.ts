import * as z from 'zod';
import { CLOSURE_KINDS } from '@/domain/calendar';
import { listOf, nothing, type Call } from '../call';
import { date, line } from '../fields';
import { LIMITS } from '../limits';
import { closing, isoDate } from '../shapes';

const byDate = z.object({ date });
const through = date.optional();

const calendarDay = z.object({
  date: isoDate,
  schoolDay: z.boolean(),
  ...closing,
  /** The school's own entry, even where a weekend or a public holiday gives the reason. */
  entry: z.object({ kind: z.enum(CLOSURE_KINDS), label: z.string() }).optional(),
});
export type CalendarDay = z.infer<typeof calendarDay>;

export const calendarCalls = {
  calendar: {
    method: 'GET',
    path: '/calendar',
    access: 'member',
    summary: 'Every date in a span of at most 400 days',
    query: z.object({ from: date, to: date }),
    answer: listOf(calendarDay).extend({ holidayDataMissing: z.boolean() }),
  },
  previewCalendarChange: {
    method: 'GET',
    path: '/calendar/:date/effect',
    access: 'admin',
    summary: 'How many school days a change would close or reopen, and the checks on them',
    params: byDate,
    query: z.object({ change: z.enum(['close', 'reopen']), through }),
    answer: z.object({ schoolDays: z.number(), checks: z.number() }),
  },
  closeDays: {
    method: 'PUT',
    path: '/calendar/:date',
    access: 'admin',
    summary: 'Close a date or a range, or edit its entry',
    params: byDate,
    body: z.object({ kind: z.enum(CLOSURE_KINDS), label: line(LIMITS.closureLabel), through }),
    answer: nothing,
  },
  reopenDays: {
    method: 'DELETE',
    path: '/calendar/:date',
    access: 'admin',
    summary: 'Remove the school’s own entries from a date or a range',
    params: byDate,
    query: z.object({ through }),
    answer: nothing,
  },
} as const satisfies Record<string, Call>;
