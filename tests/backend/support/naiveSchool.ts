// The rules of days, points and figures written again in the plainest way, with none of src/domain.
import { y2027 } from '@hyunbinseo/holidays-kr/all';

/** Days are counted from Monday 2027-04-19. The weeks after it hold a month's end and holidays. */
export const dateOf = (day: number) =>
  new Date(Date.UTC(2027, 3, 19 + day)).toISOString().slice(0, 10);
export const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const mondayOf = (day: number) => Math.floor(day / 7) * 7;
const mean = (numbers: number[]) =>
  numbers.length ? numbers.reduce((a, b) => a + b) / numbers.length : null;

export interface NaiveSeat {
  grade: number;
  classNo: number;
}
export type NaiveAnswers = { value: string; kept: boolean }[];

export class NaiveStudent {
  seat: NaiveSeat | null = null;
  seatOn = new Map<number, NaiveSeat>();
  checks = new Map<number, NaiveAnswers>();
  /** Mondays of the bonuses that must have been paid by now, and of those that may have been. */
  owed = new Set<string>();
  allowed = new Set<string>();
}

const scoreOf = (answers: NaiveAnswers) => mean(answers.map(({ kept }) => (kept ? 100 : 0)));

export class NaiveSchool {
  today = 0;
  hasRules = true;
  ruledDays = new Set([0]);
  /** Each closed day, and the day on which that was entered. */
  closures = new Map<number, number>();
  students: NaiveStudent[] = [];

  nextDay() {
    this.today += 1;
    this.setRules(this.hasRules);
    for (const { seat, seatOn } of this.students) if (seat) seatOn.set(this.today, seat);
  }

  setRules(hasRules: boolean) {
    this.hasRules = hasRules;
    if (hasRules) this.ruledDays.add(this.today);
  }

  seat(student: NaiveStudent, seat: NaiveSeat) {
    student.seat = seat;
    if (!student.checks.has(this.today)) student.seatOn.set(this.today, seat);
  }

  isWorkingDay = (day: number) => day - mondayOf(day) < 5 && !(dateOf(day) in y2027);

  counts(student: NaiveStudent, day: number) {
    const seated = day > this.today ? student.seat : student.seatOn.get(day);
    const ruled = day >= this.today || this.ruledDays.has(day);
    return Boolean(seated) && ruled && this.isWorkingDay(day) && !this.closures.has(day);
  }

  streak(student: NaiveStudent) {
    let streak = 0;
    for (let day = this.today; day >= 0; day -= 1) {
      if (!this.counts(student, day)) continue;
      if (student.checks.has(day)) streak += 1;
      else if (day < this.today) break;
    }
    return streak;
  }

  /** The weeks of these days must be settled now; any other week that is due may be. */
  settle(days: number[], students = this.students) {
    for (const student of students.filter(({ seat }) => seat)) {
      for (let monday = 0; monday <= this.today; monday += 7) {
        const counted = range(monday, monday + 6).filter((day) => this.counts(student, day));
        if (counted.length === 0 || !counted.every((day) => student.checks.has(day))) continue;
        student.allowed.add(dateOf(monday));
        if (days.some((day) => mondayOf(day) === monday)) student.owed.add(dateOf(monday));
      }
    }
  }

  /** Gives "ok", or the code of the refusal. */
  check(student: NaiveStudent, day: number, queued: boolean, answers: NaiveAnswers) {
    if (!student.seat) return 'forbidden';
    if (!student.seatOn.has(day)) return 'invalid';
    if (student.checks.has(day)) return 'already_checked';
    if (this.today - day > (queued ? 1 : 0)) return 'late';
    const entered = this.closures.get(day);
    const closed = entered !== undefined && !(queued && entered >= day);
    if (closed || !this.isWorkingDay(day) || answers.length === 0) return 'closed';
    student.checks.set(day, answers);
    this.settle([day], [student]);
    return 'ok';
  }

  /** Counts a group's figures one student-day at a time. */
  recount(days: number[], inGroup: (seat: NaiveSeat) => boolean) {
    const studentDays = this.students.flatMap((student) =>
      days
        .filter(
          (day) =>
            day <= this.today && this.counts(student, day) && inGroup(student.seatOn.get(day)!),
        )
        .map((day) => student.checks.get(day)),
    );
    const checks = studentDays.filter((answers) => answers !== undefined);
    const participationRate = studentDays.length ? checks.length / studentDays.length : null;
    const avgScore = mean(checks.map((answers) => scoreOf(answers)!));
    const category = (wanted: string) =>
      mean(
        checks.flatMap((answers) => scoreOf(answers.filter(({ value }) => value === wanted)) ?? []),
      );
    return {
      participationRate,
      avgScore,
      score: participationRate === null ? null : participationRate * (avgScore ?? 0),
      radar: { M: category('M'), R: category('R'), S: category('S') },
    };
  }
}
