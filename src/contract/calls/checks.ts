import * as z from 'zod';
import { BADGE_TYPES } from '@/domain/badges';
import { CLOSED_REASONS } from '@/domain/calendar';
import { HOLIDAY_SETS } from '@/domain/holidays';
import { POINT_KINDS } from '@/domain/points';
import { listOf, nothing, paging, type Call } from '../call';
import { date, id, line } from '../fields';
import { askedPlaces, closing, instant, isoDate } from '../shapes';

const checkResult = z.object({
  score: z.number(),
  earned: z.number(),
  bonus: z.number(),
  points: z.number(),
  streak: z.number(),
  badges: z.array(z.enum(BADGE_TYPES)),
});
export type CheckResult = z.infer<typeof checkResult>;

const spans = z.array(z.object({ from: isoDate, through: isoDate.nullable() }));

const term = z.object({
  from: isoDate,
  through: isoDate,
  holidays: z.enum(HOLIDAY_SETS),
  closed: z.array(z.object({ ...closing, date: isoDate, reason: z.enum(CLOSED_REASONS) })),
  ruledSpans: spans,
  attendance: z.object({ seats: spans, since: isoDate, marks: z.string() }),
  paidWeeks: z.array(isoDate),
  streakBefore: z.number(),
});

const pointEntry = z.object({
  id: z.string(),
  amount: z.number(),
  kind: z.enum(POINT_KINDS),
  createdAt: instant,
  /** The check's date, or the Monday of the bonus's week. */
  date: isoDate.nullable(),
  rewardName: z.string().nullable(),
});
export type PointEntry = z.infer<typeof pointEntry>;

export const checkCalls = {
  today: {
    method: 'GET',
    path: '/check/today',
    access: 'member',
    summary: 'Today’s check, with what the app needs to work offline',
    answer: z.object({
      date: isoDate,
      status: z.enum(['open', 'done', 'closed']),
      ...closing,
      ruleSet: z.string(),
      places: askedPlaces,
      /** Today's check with the rules as they were asked. */
      submitted: z
        .object({
          id: z.string(),
          places: askedPlaces,
          answers: z.record(z.string(), z.boolean()),
          result: checkResult,
        })
        .nullable(),
      term,
      /** Mondays of bonuses paid by a late sync, a calendar edit or the nightly job, until acknowledged. */
      unannouncedWeeks: z.array(isoDate),
    }),
  },
  submitCheck: {
    method: 'POST',
    path: '/checkins',
    access: 'student',
    summary: 'Submit a check. The same id returns the first result',
    body: z.object({
      id,
      date,
      ruleSet: line(64),
      answers: z.record(z.string().max(64), z.boolean()),
      queued: z.boolean().optional(),
    }),
    answer: checkResult,
  },
  listPoints: {
    method: 'GET',
    path: '/points',
    access: 'member',
    summary: 'Point transactions, newest first. Staff name a student',
    query: z.object({ studentId: id.optional(), ...paging }),
    answer: listOf(pointEntry),
  },
  acknowledgeBonuses: {
    method: 'POST',
    path: '/points/announced',
    access: 'student',
    summary: 'Record that these bonuses were shown to the student',
    body: z.object({ weeks: z.array(date).min(1).max(1000) }),
    answer: nothing,
  },
} as const satisfies Record<string, Call>;
