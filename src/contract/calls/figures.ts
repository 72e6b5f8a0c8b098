import * as z from 'zod';
import { BADGE_TYPES } from '@/domain/badges';
import { classFilter, listOf, paging, type Call } from '../call';
import { id, month } from '../fields';
import { askedRule, closing, dayView, figure, instant, isoDate, radar } from '../shapes';

export const RANKING_LEVELS = ['class', 'grade', 'school', 'national'] as const;
export type RankingLevel = (typeof RANKING_LEVELS)[number];

const rankingEntry = z.object({
  key: z.string(),
  rank: figure,
  name: z.string(),
  grade: z.number().optional(),
  classNo: z.number().optional(),
  score: figure,
  participationRate: figure,
  avgScore: figure,
  mine: z.boolean(),
  /** Why the figures are null. */
  reason: z.enum(['tooFewStudents', 'noData']).optional(),
});
export type RankingEntry = z.infer<typeof rankingEntry>;

const insights = z.array(askedRule.extend({ keptRate: z.number(), answers: z.number() }));

const groupSummary = z.object({
  /** The rate is null on a day that is not counted. */
  today: z.object({ students: z.number(), checks: z.number(), rate: figure }),
  /** The last 14 days, oldest first. */
  trend: z.array(z.object({ date: isoDate, rate: figure })),
  /** Over the same 14 days. */
  radar,
});
export type GroupSummary = z.infer<typeof groupSummary>;

export const figureCalls = {
  growth: {
    method: 'GET',
    path: '/growth',
    access: 'member',
    summary: 'One student’s last 30 days and badges. Staff name a student',
    query: z.object({ studentId: id.optional(), month: month.optional() }),
    answer: z.object({
      /** 30 dates, oldest first; the score is null where there is no check. */
      trend: z.array(z.object({ date: isoDate, score: figure })),
      radar,
      /** Every date of `month`, which defaults to this one. */
      calendar: z.array(dayView),
      insights: z.object({ best: insights, attention: insights }),
      badges: z.array(z.object({ type: z.enum(BADGE_TYPES), earnedAt: instant })),
    }),
  },
  rankings: {
    method: 'GET',
    path: '/rankings',
    access: 'member',
    summary: 'Groups by score for a month',
    query: z.object({ level: z.enum(RANKING_LEVELS), month: month.optional(), ...paging }),
    /** `own` is the caller's entry, whichever page it is on. */
    answer: listOf(rankingEntry).extend({ month: z.string(), own: rankingEntry.nullable() }),
  },
  dashboard: {
    method: 'GET',
    path: '/dashboard',
    access: 'staff',
    summary: 'Participation for the school and for one class, by default the homeroom',
    query: z.object(classFilter),
    answer: z.object({
      date: isoDate,
      /** Why today's check is closed, if it is. */
      ...closing,
      nextSchoolDay: isoDate,
      school: groupSummary,
      class: groupSummary.extend({ grade: z.number(), classNo: figure }).nullable(),
      pendingRequests: z.number(),
      /** For admins only. */
      admin: z
        .object({
          pendingStaff: z.number(),
          holidayDataMissing: z.boolean(),
          setup: z.object({
            rules: z.boolean(),
            calendar: z.boolean(),
            students: z.boolean(),
            secondAdmin: z.boolean(),
          }),
        })
        .nullable(),
    }),
  },
} as const satisfies Record<string, Call>;
