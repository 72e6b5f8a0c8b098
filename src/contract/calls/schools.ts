import * as z from 'zod';
import { HOLIDAY_SETS } from '@/domain/holidays';
import { SCHOOL_LEVELS } from '@/domain/school';
import { nothing, type Call } from '../call';
import { classNo, grade, line, schoolCode, seatNumber, timeZone } from '../fields';
import { LIMITS } from '../limits';
import { isoDate, me } from '../shapes';

const yearChange = z.object({ leaving: z.number(), movingUp: z.number() });

export const schoolCalls = {
  registerSchool: {
    method: 'POST',
    path: '/schools',
    access: 'unjoinedTeacher',
    summary: 'Register a school and become its admin',
    body: z.object({
      name: line(LIMITS.schoolName),
      level: z.enum(SCHOOL_LEVELS),
      region: line(LIMITS.region),
      timeZone: timeZone.optional(),
      holidays: z.enum(HOLIDAY_SETS).optional(),
    }),
    answer: z.object({ id: z.string(), code: z.string() }),
  },
  findSchool: {
    method: 'POST',
    path: '/join/lookup',
    access: 'unjoined',
    summary: 'Name the school that a code belongs to',
    body: z.object({ code: schoolCode }),
    answer: z.object({ name: z.string(), level: z.enum(SCHOOL_LEVELS), region: z.string() }),
  },
  joinSchool: {
    method: 'POST',
    path: '/join',
    access: 'unjoined',
    summary: 'Join a school. Students give their seat; teachers wait for approval',
    body: z.object({
      code: schoolCode,
      grade: grade.optional(),
      classNo: classNo.optional(),
      number: seatNumber.optional(),
    }),
    answer: me,
  },
  leaveSchool: {
    method: 'POST',
    path: '/me/leave',
    access: 'joined',
    summary: 'Leave the school, or withdraw a request to join',
    answer: me,
  },
  pickClass: {
    method: 'PUT',
    path: '/me/seat',
    access: 'student',
    summary: 'Pick class and number in a new school year',
    body: z.object({ classNo, number: seatNumber }),
    answer: me,
  },
  setHomeroom: {
    method: 'PUT',
    path: '/me/homeroom',
    access: 'staff',
    summary: 'Set or clear the homeroom',
    body: z.object({ homeroom: z.object({ grade, classNo }).nullable() }),
    answer: nothing,
  },
  replaceSchoolCode: {
    method: 'POST',
    path: '/school/code',
    access: 'admin',
    summary: 'Replace the school code',
    answer: z.object({ code: z.string() }),
  },
  previewSchoolYear: {
    method: 'GET',
    path: '/school/year',
    access: 'admin',
    summary: 'What starting a new school year would do',
    /** `blockedUntil` is the first date on which it is allowed again, if that is still to come. */
    answer: yearChange.extend({
      lastStartedOn: isoDate.nullable(),
      blockedUntil: isoDate.nullable(),
    }),
  },
  startSchoolYear: {
    method: 'POST',
    path: '/school/year',
    access: 'admin',
    summary: 'Start a new school year',
    answer: yearChange,
  },
} as const satisfies Record<string, Call>;
