import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import type { CallAnswer, ValidInput } from '@/contract';
import { canonicalRegion } from '@/domain/regions';
import type { Role } from '@/domain/school';
import { DEFAULT_TIME_ZONE, localDate } from '@/domain/schoolTime';
import { accountById } from '../accounts/credentials';
import { spend } from '../accounts/rateLimits';
import type { Caller } from '../accounts/sessions';
import { members, ruleSets, schools } from '../db/schema';
import { inOwnerTransaction, type OwnerTransaction } from '../db/transactions';
import { findMembers, type Member } from '../people/members';
import { takeSeat, type SeatChoice } from '../people/seats';
import { inOwnSchool, invalid, Refusal } from '../refusal';
import type { Services } from '../services';
import { assignCode, schoolWithCode, unknownCode } from './code';
import { schoolScope, type SchoolScope } from './scope';

/** Locks the account and makes sure that it has not joined a school in another request. */
function whileUnjoined<T>(
  { engine }: Services,
  accountId: string,
  work: (transaction: OwnerTransaction) => Promise<T>,
): Promise<T> {
  return inOwnerTransaction(engine, accountId, async (transaction) => {
    const { orm } = transaction;
    await accountById(orm, accountId);
    const joined = await orm.$count(
      members,
      and(eq(members.accountId, accountId), ne(members.status, 'left')),
    );
    if (joined) throw new Refusal('forbidden');
    return work(transaction);
  });
}

/** A former member gets their old membership back, with its points and history. */
async function admit(scope: SchoolScope, accountId: string, role: Role): Promise<Member> {
  const standing = { role, status: role === 'teacher' ? 'pending' : 'active' } as const;
  await scope.orm
    .insert(members)
    .values({
      schoolId: scope.school.id,
      id: randomUUID(),
      accountId,
      since: scope.today,
      ...standing,
    })
    .onConflictDoUpdate({ target: [members.accountId, members.schoolId], set: standing });
  const [member] = await findMembers(scope, eq(members.accountId, accountId));
  return inOwnSchool(member);
}

export async function registerSchool(
  services: Services,
  accountId: string,
  form: ValidInput<'registerSchool'>['body'],
): Promise<CallAnswer<'registerSchool'>> {
  const { name, level, timeZone = DEFAULT_TIME_ZONE, holidays = 'KR' } = form;
  await spend(services, [['schoolsByAccount', accountId]]);
  return whileUnjoined(services, accountId, async ({ orm, visit }) => {
    const now = services.clock();
    const today = localDate(now, timeZone);
    const id = randomUUID();
    const ruleSetId = randomUUID();
    await orm.insert(schools).values({
      id,
      name,
      level,
      region: canonicalRegion(form.region),
      timeZone,
      holidays,
      ruleSetId,
      ruledSpans: [],
      revision: randomUUID(),
      settledOn: today,
      scoredOn: today,
      createdAt: now,
    });
    return visit(id, 'exclusive', async () => {
      const scope = await schoolScope(orm, id, now);
      await orm
        .insert(ruleSets)
        .values({ schoolId: id, id: ruleSetId, places: [], createdAt: now });
      await admit(scope, accountId, 'admin');
      return { id, code: await assignCode(scope) };
    });
  });
}

function seatIn(form: Partial<SeatChoice>): SeatChoice {
  const given = (field: keyof SeatChoice): number => {
    const value = form[field];
    if (value === undefined) throw invalid(field, 'required', 'A student must give this');
    return value;
  };
  return { grade: given('grade'), classNo: given('classNo'), number: given('number') };
}

/** Gives the id of the school joined. */
export async function joinSchool(
  services: Services,
  { accountId, accountKind }: Caller,
  address: string,
  form: ValidInput<'joinSchool'>['body'],
): Promise<string> {
  const { id } = await schoolWithCode(services, { accountId, address }, form.code);
  const seat = accountKind === 'student' && seatIn(form);
  await whileUnjoined(services, accountId, ({ orm, visit }) =>
    visit(id, 'exclusive', async () => {
      const scope = await schoolScope(orm, id, services.clock());
      if (scope.school.code !== form.code) throw unknownCode();
      const member = await admit(scope, accountId, accountKind);
      if (seat) await takeSeat(scope, member, seat);
    }),
  );
  return id;
}
