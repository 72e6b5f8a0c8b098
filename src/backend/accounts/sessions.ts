import { and, eq, ne, sql } from 'drizzle-orm';
import type { CallerKind } from '@/contract/access';
import { addDays, type IsoDate } from '@/domain/dates';
import type { Role } from '@/domain/school';
import type { Orm } from '../db/engine';
import { violates } from '../db/errors';
import { sessions } from '../db/schema';
import { param, statement } from '../db/statements';
import { acrossSchools } from '../db/transactions';
import { drawToken, fingerprint } from '../secrets';
import type { Services } from '../services';

const IDLE_DAYS = 180;

interface Membership {
  role: Role | null;
  status: 'pending' | 'active' | 'left' | null;
}

export interface Caller extends Membership {
  tokenHash: string;
  accountId: string;
  accountKind: 'student' | 'teacher';
  schoolId: string | null;
}

export function callerKind(
  accountKind: Caller['accountKind'],
  { role, status }: Membership,
): CallerKind {
  if (status === 'active' && role) return role;
  if (status === 'pending') return 'pending';
  return accountKind === 'student' ? 'unjoinedStudent' : 'unjoinedTeacher';
}

const utcDate = (instant: Date): IsoDate => instant.toISOString().slice(0, 10);

export const oldestLiveUse = (now: Date): IsoDate => addDays(utcDate(now), -IDLE_DAYS);

const touchSession = statement<{ tokenHash: string; today: IsoDate; oldest: IsoDate }, Caller>(
  'touch_session',
  sql`
    with touched as (
      update sessions set last_used_on = ${param('today')}
      where token_hash = ${param('tokenHash')}
        and last_used_on >= ${param('oldest')} and last_used_on < ${param('today')}
    )
    select s.token_hash as "tokenHash", a.id as "accountId", a.kind as "accountKind",
      m.school_id as "schoolId", m.role, m.status
    from sessions s
    join accounts a on a.id = s.account_id
    left join members m on m.account_id = a.id and m.status <> 'left'
    where s.token_hash = ${param('tokenHash')} and s.last_used_on >= ${param('oldest')}`,
);

export async function findCaller(
  { engine, clock }: Services,
  token: string,
): Promise<Caller | undefined> {
  const now = clock();
  const values = { tokenHash: fingerprint(token), today: utcDate(now), oldest: oldestLiveUse(now) };
  const [caller] = await acrossSchools(engine, (orm) => touchSession(orm, values));
  return caller;
}

export async function startSession(orm: Orm, accountId: string, now: Date): Promise<string> {
  const token = drawToken();
  await orm
    .insert(sessions)
    .values({ tokenHash: fingerprint(token), accountId, lastUsedOn: utcDate(now) });
  return token;
}

export async function endSession({ engine }: Services, { tokenHash }: Caller): Promise<void> {
  await acrossSchools(engine, (orm) =>
    orm.delete(sessions).where(eq(sessions.tokenHash, tokenHash)),
  );
}

export async function endOtherSessions(
  orm: Orm,
  accountId: string,
  keptTokenHash = '',
): Promise<void> {
  await orm
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), ne(sessions.tokenHash, keptTokenHash)));
}

export function setPushToken(
  { engine }: Services,
  caller: Caller,
  pushToken: string | null,
): Promise<void> {
  // No transaction: two sessions that swap tokens would each hold the row that the other needs.
  return acrossSchools(engine, async (orm) => {
    // On a shared tablet the token follows whoever signed in last.
    if (pushToken)
      await orm.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
    try {
      await orm.update(sessions).set({ pushToken }).where(eq(sessions.tokenHash, caller.tokenHash));
    } catch (error) {
      // Another session took it in the same instant, which counts as being later.
      if (!violates(error, 'sessions_pushToken_unique')) throw error;
    }
  });
}
