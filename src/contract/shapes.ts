import * as z from 'zod';
import { CLOSED_REASONS } from '@/domain/calendar';
import { HOLIDAY_SETS } from '@/domain/holidays';
import { RULE_VALUES } from '@/domain/rules';
import { ROLES, SCHOOL_LEVELS } from '@/domain/school';
import { BONUS_STATES, DAY_STATES } from '@/domain/week';

export const isoDate = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });
export const figure = z.number().nullable();

export const user = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['unjoined', 'pending', 'active']),
  schoolId: z.string().nullable(),
  nickname: z.string(),
  grade: figure,
  /** Null for an active student until they pick their class in a new school year. */
  classNo: figure,
  number: figure,
  points: z.number(),
  streak: z.number(),
});
export type User = z.infer<typeof user>;

export const schoolClass = z.object({ grade: z.number(), classNo: z.number() });
export type SchoolClass = z.infer<typeof schoolClass>;

export const me = user.extend({
  email: z.string(),
  homeroom: schoolClass.nullable(),
  school: z
    .object({
      name: z.string(),
      level: z.enum(SCHOOL_LEVELS),
      region: z.string(),
      timeZone: z.string(),
      holidays: z.enum(HOLIDAY_SETS),
      /** For approved staff only. */
      code: z.string().nullable(),
      /** Changes whenever the rules or the calendar do. */
      revision: z.string(),
    })
    .nullable(),
  latestMessageId: z.string().nullable(),
  unread: z.boolean(),
});
export type Me = z.infer<typeof me>;

export const closing = {
  reason: z.enum(CLOSED_REASONS).optional(),
  label: z.string().optional(),
  labelEn: z.string().optional(),
};

export const askedRule = z.object({ id: z.string(), value: z.enum(RULE_VALUES), text: z.string() });
export const askedPlaces = z.array(
  z.object({ id: z.string(), name: z.string(), rules: z.array(askedRule) }),
);

export const dayView = z.object({ date: isoDate, state: z.enum(DAY_STATES), ...closing });

export const weekView = z.object({
  monday: isoDate,
  days: z.array(dayView),
  bonus: z.enum(BONUS_STATES),
  daysToGo: z.number(),
});

/** Mean scores from 0 to 100; null where nothing was asked. */
export const radar = z.object({ M: figure, R: figure, S: figure });
export type Radar = z.infer<typeof radar>;
