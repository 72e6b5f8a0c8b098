import { afterAll, beforeEach } from 'vitest';
import { CallFailed } from '@/backend/http/inProcess';
import type { ServerOptions } from '@/backend/http/server';
import {
  doCheck,
  PASSWORD,
  refusal,
  startBackend,
  type Person,
  type TestSchool,
} from '../../support/backend';

export { doCheck, draftCheck, PASSWORD, refusal } from '../../support/backend';
export type { Backend, Person, TestSchool } from '../../support/backend';

// An ordinary week, and the Monday after it.
export const MON = '2027-03-08';
export const TUE = '2027-03-09';
export const WED = '2027-03-10';
export const THU = '2027-03-11';
export const FRI = '2027-03-12';
export const SAT = '2027-03-13';
export const SUN = '2027-03-14';
export const NEXT_MON = '2027-03-15';

export type Harness = Awaited<ReturnType<typeof backendForFile>>;

/** One backend for a test file. Each test starts on `MON` and makes its own schools. */
export async function backendForFile(options: Partial<ServerOptions> = {}) {
  const backend = await startBackend(options);
  beforeEach(() => {
    backend.setTime(MON);
    backend.pushes.sent.length = 0;
    backend.pushes.failing = false;
  });
  afterAll(() => backend.close());

  return {
    ...backend,
    async schoolWithStudent(form?: Parameters<typeof backend.newSchool>[0]) {
      const school = await backend.newSchool(form);
      return { school, admin: school.admin, student: await school.addStudent() };
    },
    /** Checks on each date in turn, and leaves the clock on the last. */
    async checkOn(student: Person, dates: string[], marks = '') {
      const results = [];
      for (const date of dates) {
        backend.setTime(date);
        results.push(await doCheck(student, marks));
      }
      return results;
    },
    /** The same person on another device. */
    async signIn(person: Person, password = PASSWORD): Promise<Person> {
      const { token } = await backend.anyone('signIn', { body: { email: person.email, password } });
      return { ...person, token, call: backend.clientFor(token) };
    },
  };
}

export const close = (admin: Person, date: string, through?: string) =>
  admin.call('closeDays', { params: { date }, body: { kind: 'closure', label: 'Snow', through } });

export const reopen = (admin: Person, date: string, through?: string) =>
  admin.call('reopenDays', { params: { date }, query: { through } });

export const about = ({ id }: Person) => ({ params: { userId: id } });

export const join = (
  student: Person,
  { code }: TestSchool,
  [grade, classNo, number] = [3, 1, 99],
) => student.call('joinSchool', { body: { code, grade, classNo, number } });

export const deleteAccount = (person: Person) =>
  person.call('deleteAccount', { body: { password: PASSWORD } });

export const switchRule = (admin: Person, id: string, active: boolean) =>
  admin.call('changeRule', { params: { id }, body: { active } });

export const addReward = async (teacher: Person, cost: number, stock?: number) =>
  (await teacher.call('addReward', { body: { name: 'Sticker', kind: 'other', cost, stock } })).id;

export const request = (student: Person, rewardId: string) =>
  student.call('requestReward', { body: { rewardId } });

export const decide = (teacher: Person, id: string, status: 'approved' | 'rejected') =>
  teacher.call('decideExchange', { params: { id }, body: { status } });

export const praise = (teacher: Person, students: { id: string }[], body = 'Well done') =>
  teacher.call('sendMessage', {
    body: { kind: 'praise', body, audience: { userIds: students.map(({ id }) => id) } },
  });

export const pointsOf = async (student: Person) => (await student.call('me')).points;

/** A refusal as its status and code, such as "409 late". */
export async function refused(call: Promise<unknown>) {
  const { status, code } = await refusal(call);
  return `${status} ${code}`;
}

/** How many of these calls ended in each way: "ok", or a refusal's code. */
export async function outcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    if (result.status === 'rejected' && !(result.reason instanceof CallFailed)) throw result.reason;
    const key = result.status === 'fulfilled' ? 'ok' : result.reason.failure.code;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export async function inTurn<T>(count: number, make: (index: number) => Promise<T>) {
  const made: T[] = [];
  for (let index = 0; index < count; index += 1) made.push(await make(index));
  return made;
}

/** Follows `next` to the end of a list. */
export async function allPages<Item>(
  page: (cursor?: string) => Promise<{ items: Item[]; next?: string }>,
) {
  const pages = [await page()];
  while (pages.at(-1)!.next) pages.push(await page(pages.at(-1)!.next));
  return {
    items: pages.flatMap(({ items }) => items),
    sizes: pages.map(({ items }) => items.length),
  };
}
