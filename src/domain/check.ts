import { hasChecked, type Standing } from './attendance';
import { closingOn, type Closing } from './calendar';
import { addDays, spanCovers, type IsoDate } from './dates';
import { answersExactly, type Answers, type AskedRule } from './rules';

export type CheckStatus =
  { status: 'open' } | { status: 'done' } | ({ status: 'closed' } & Closing);

export function checkStatus(
  { calendar, attendance, today }: Standing,
  hasRules: boolean,
): CheckStatus {
  if (hasChecked(attendance, today)) return { status: 'done' };
  const closing = closingOn(calendar, today);
  if (closing) return { status: 'closed', ...closing };
  return hasRules ? { status: 'open' } : { status: 'closed', reason: 'noRules' };
}

/** The last date on which a queued check is still accepted. */
export const lastSyncDate = (checkDate: IsoDate): IsoDate => addDays(checkDate, 1);

export interface CheckAttempt {
  date: IsoDate;
  queued: boolean;
  answers: Answers;
  /** The rules of the set that the check names. */
  rules: AskedRule[];
  isCurrentSet: boolean;
  schoolHasRules: boolean;
  /** When the school closed the check's date, if it would otherwise be a school day. */
  closureEnteredOn?: IsoDate;
}

export type CheckRefusal =
  | 'futureDate'
  | 'noSeat'
  | 'wrongAnswers'
  | 'already_checked'
  | 'late'
  | 'closed'
  | 'rules_changed';

/** The first reason to refuse a new check, or null to accept it. */
export function refusalOf(standing: Standing, attempt: CheckAttempt): CheckRefusal | null {
  const { attendance, today } = standing;
  const { date, queued, rules } = attempt;
  if (date > today) return 'futureDate';
  if (!attendance.seats.some((seat) => spanCovers(seat, date))) return 'noSeat';
  if (!answersExactly(rules, attempt.answers)) return 'wrongAnswers';
  if (hasChecked(attendance, date)) return 'already_checked';
  if (today > (queued ? lastSyncDate(date) : date)) return 'late';
  if (isClosedTo(standing, attempt)) return 'closed';
  if (!queued && !attempt.isCurrentSet) return 'rules_changed';
  return rules.length === 0 ? 'closed' : null;
}

function isClosedTo({ calendar }: Standing, attempt: CheckAttempt): boolean {
  const { date, queued, closureEnteredOn } = attempt;
  const closing = closingOn(calendar, date);
  if (!queued) return closing !== undefined || !attempt.schoolHasRules;
  if (!closing) return false;
  // Classmates who were online before the closure was entered keep their points too.
  return closureEnteredOn === undefined || closureEnteredOn < date;
}
