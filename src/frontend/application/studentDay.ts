import type { CallAnswer } from '@/contract';
import type { CheckResult } from '@/contract/calls/checks';
import { hasChecked } from '@/domain/attendance';
import { nextSchoolDay } from '@/domain/calendar';
import { checkStatus, type CheckStatus } from '@/domain/check';
import type { IsoDate } from '@/domain/dates';
import { DAILY_POINTS, WEEKLY_BONUS } from '@/domain/points';
import type { Answers, AskedPlace } from '@/domain/rules';
import { standingFromTerm, streakInTerm } from '@/domain/term';
import { describeWeek, type WeekView } from '@/domain/week';
import type { QueuedCheck } from './checkQueue';

export interface HandedIn {
  places: AskedPlace[];
  answers: Answers;
  /** Absent until the server has accepted the check. */
  result?: CheckResult;
}

export interface StudentDay {
  date: IsoDate;
  check: CheckStatus;
  ruleSet: string;
  places: AskedPlace[];
  handedIn: HandedIn | undefined;
  nextSchoolDay: IsoDate;
  week: WeekView;
  streak: number;
  /** The dates of checks that the server has not accepted yet, oldest first. */
  waitingDates: IsoDate[];
  waitingPoints: number;
  unannouncedWeeks: IsoDate[];
}

/** A student's day from the server's last answer, however old, and the checks queued since. */
export function describeStudentDay(
  known: CallAnswer<'today'>,
  date: IsoDate,
  queue: QueuedCheck[],
): StudentDay {
  const { term, places, ruleSet, submitted, unannouncedWeeks } = known;
  // After a lost response the server already has a check that is still queued here.
  const waiting = queue.filter((check) => !hasChecked(term.attendance, check.date));
  const waitingDates = waiting.map((check) => check.date);
  const standing = standingFromTerm(term, date, waitingDates);
  const week = describeWeek(standing, term.paidWeeks);
  const accepted = known.date === date ? submitted : null;
  const waitingBonus = waiting.length > 0 && week.bonus === 'due' ? WEEKLY_BONUS : 0;
  return {
    date,
    check: checkStatus(standing, places.length > 0),
    ruleSet,
    places,
    handedIn: accepted ?? waiting.find((check) => check.date === date),
    nextSchoolDay: nextSchoolDay(standing.calendar, date),
    week,
    streak: streakInTerm(term, standing),
    waitingDates,
    waitingPoints: waiting.length * DAILY_POINTS + waitingBonus,
    unannouncedWeeks,
  };
}
