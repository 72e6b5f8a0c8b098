import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backendForFile } from './support/harness';
import { dateOf, range, type NaiveSeat } from './support/naiveSchool';
import { startTerm, STUDENTS, type TermEvent } from './support/playedTerm';

const backend = await backendForFile();
type Term = Awaited<ReturnType<typeof startTerm>>;

const weighted = <T>(...choices: [number, fc.Arbitrary<T>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const exactly = <T>(length: number, item: fc.Arbitrary<T>) =>
  fc.array(item, { minLength: length, maxLength: length });
const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));

const student = between(0, STUDENTS - 1);
const seat = fc.record({ grade: between(5, 6), classNo: between(1, 2) });
const event = weighted<TermEvent>(
  [14, fc.record({ kind: fc.constantFrom('join', 'move', 'correct'), student, seat })],
  [4, fc.record({ kind: fc.constant('leave'), student })],
  [1, fc.record({ kind: fc.constant('delete'), student })],
  [
    12,
    fc.record({
      kind: fc.constantFrom('close', 'reopen'),
      offset: between(-9, 3),
      length: between(1, 3),
    }),
  ],
  [5, fc.record({ kind: fc.constant('rules'), active: exactly(4, fc.boolean()) })],
  [2, fc.constant({ kind: 'rules', active: [false, false, false, false] })],
  [1, fc.constant({ kind: 'newYear' })],
);
/** `waits` is how many midnights a queued check waits for a connection. */
const check = fc.record({
  marks: between(0, 15),
  waits: weighted<number | 'online' | 'skipped'>(
    [12, fc.constant('online')],
    [3, fc.constant(1)],
    [2, fc.constantFrom(0, 2)],
    [1, fc.constant('skipped')],
  ),
});
const day = fc.record({
  nightlyJob: fc.boolean(),
  morning: fc.array(event, { maxLength: 1 }),
  checks: exactly(STUDENTS, check),
  afternoon: fc.array(event, { maxLength: 2 }),
});

async function expectSamePoints({ admin, people, naive }: Term) {
  const { items } = await admin.call('listStudents');
  const bonuses = await backend.query<{ id: string; cause: string }>(
    `select account_id as id, cause from ledger l join members m on (m.school_id, m.id) = (l.school_id, l.member_id)
     where kind = 'weeklyBonus' and account_id = any($1)`,
    [people.map(({ id }) => id)],
  );
  for (const [index, expected] of naive.students.entries()) {
    const when = `student ${index} on ${dateOf(naive.today)}`;
    const actual = items.find(({ id }) => id === people[index]!.id);
    expect(Boolean(actual), when).toBe(Boolean(expected.seat));
    if (!actual) continue;
    const paid = bonuses.filter(({ id }) => id === actual.id).map(({ cause }) => cause);
    expect(paid, when).toEqual(expect.arrayContaining([...expected.owed]));
    expect([...expected.allowed], when).toEqual(expect.arrayContaining(paid));
    expect(actual, when).toMatchObject({
      points: 100 * expected.checks.size + 500 * paid.length,
      streak: naive.streak(expected),
    });
  }
}

const near = (figure: number | null) => (figure === null ? null : expect.closeTo(figure, 6));

async function expectSameRankings({ admin, naive }: Term, month: string) {
  const days = range(0, naive.today).filter((index) => dateOf(index).startsWith(month));
  for (const level of ['class', 'grade', 'national'] as const) {
    const { items, own } = await admin.call('rankings', { query: { level, month } });
    const groups = {
      class: [5, 6].flatMap((grade) => [
        { grade, classNo: 1 },
        { grade, classNo: 2 },
      ]),
      grade: [{ grade: 5 }, { grade: 6 }],
      national: [{}],
    }[level];
    for (const group of groups) {
      const matches = (other: object) =>
        Object.entries(group).every(([key, value]) => other[key as never] === value);
      const { score, participationRate, avgScore } = naive.recount(days, matches);
      const entry = level === 'national' ? own : items.find(matches);
      expect(
        entry ?? { score: null, participationRate: null, avgScore: null },
        `${month} ${JSON.stringify(group)}`,
      ).toMatchObject({
        score: near(score),
        participationRate: near(participationRate),
        avgScore: near(avgScore),
      });
    }
  }
}

async function expectSameDashboard({ admin, naive }: Term, query: NaiveSeat) {
  const days = range(naive.today - 13, naive.today);
  const summary = (inGroup: (seat: NaiveSeat) => boolean) => {
    const { M, R, S } = naive.recount(days, inGroup).radar;
    const trend = days.map((index) => ({
      date: dateOf(index),
      rate: near(naive.recount([index], inGroup).participationRate),
    }));
    return {
      today: { rate: trend.at(-1)!.rate },
      trend,
      radar: { M: near(M), R: near(R), S: near(S) },
    };
  };
  expect(await admin.call('dashboard', { query })).toMatchObject({
    school: summary(() => true),
    class: summary(({ grade, classNo }) => grade === query.grade && classNo === query.classNo),
  });
}

test(
  'points, bonuses, streaks, rankings and the dashboard equal a naive recount over random terms',
  { timeout: 600_000 },
  async () => {
    let bonuses = 0;
    await fc.assert(
      fc.asyncProperty(exactly(STUDENTS - 2, seat), exactly(29, day), async (firstSeats, days) => {
        const term = await startTerm(backend);
        const { naive } = term;
        const queue: { arrives: number; send: () => Promise<void> }[] = [];
        for (const [index, first] of firstSeats.entries())
          await term.happen({ kind: 'join', student: index, seat: first });

        for (const [today, { nightlyJob, morning, checks, afternoon }] of days.entries()) {
          if (today > 0) naive.nextDay();
          backend.setTime(dateOf(today));
          if (nightlyJob) {
            await backend.runJob('settlement');
            naive.settle([today, today - 7]);
          }
          for (const happening of morning) await term.happen(happening);
          for (const [index, { marks, waits }] of checks.entries()) {
            if (waits === 'online') await term.fillIn(index, marks, false)();
            else if (waits !== 'skipped')
              queue.push({ arrives: today + waits, send: term.fillIn(index, marks, true) });
          }
          for (const happening of afternoon) await term.happen(happening);
          for (const { arrives, send } of queue) if (arrives === today) await send();

          await expectSamePoints(term);
          if (today % 7 !== 0) continue;
          for (const month of ['2027-04', '2027-05']) await expectSameRankings(term, month);
          await expectSameDashboard(term, firstSeats[0]!);
        }
        for (const { owed } of naive.students) bonuses += owed.size;
      }),
      {
        seed: Number(process.env.TERM_SEED ?? 2027),
        numRuns: Number(process.env.TERM_RUNS ?? 6),
        endOnFailure: true,
      },
    );
    // The terms must be kind enough for weeks to be completed.
    expect(bonuses).toBeGreaterThan(15);
  },
);
