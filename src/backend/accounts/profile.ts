import { eq } from 'drizzle-orm';
import type { Me } from '@/contract/shapes';
import type { Orm } from '../db/engine';
import { accounts } from '../db/schema';
import { param, perConnection } from '../db/statements';
import { acrossSchools, inSchoolTransaction } from '../db/transactions';
import { inboxState } from '../messages/inbox';
import { homeroomOf, presentUser } from '../people/present';
import { memberScope } from '../schools/scope';
import type { Services } from '../services';
import { accountById } from './credentials';

const selectProfile = perConnection((orm) =>
  orm
    .select({ email: accounts.email, nickname: accounts.nickname })
    .from(accounts)
    .where(eq(accounts.id, param('accountId')))
    .prepare('profile'),
);

async function memberProfile(
  orm: Orm,
  schoolId: string,
  accountId: string,
  now: Date,
): Promise<Me | undefined> {
  const scope = await memberScope(orm, schoolId, accountId, now);
  const [profile] = await selectProfile(orm).execute({ accountId });
  if (!scope || !profile) return undefined;
  const { member, school } = scope;
  const approved = member.status === 'active';
  return {
    ...presentUser(scope, member, profile.nickname),
    email: profile.email,
    homeroom: homeroomOf(member),
    school: { ...school, code: approved && member.role !== 'student' ? school.code : null },
    ...(approved ? await inboxState(scope) : { latestMessageId: null, unread: false }),
  };
}

export async function profileOf(
  { engine, clock }: Services,
  { accountId, schoolId }: { accountId: string; schoolId: string | null },
): Promise<Me> {
  const joined =
    schoolId &&
    (await inSchoolTransaction(engine, schoolId, 'snapshot', (orm) =>
      memberProfile(orm, schoolId, accountId, clock()),
    ));
  if (joined) return joined;
  const { id, kind, email, nickname } = await acrossSchools(engine, (orm) =>
    accountById(orm, accountId),
  );
  return {
    id,
    email,
    nickname,
    role: kind,
    status: 'unjoined',
    schoolId: null,
    school: null,
    grade: null,
    classNo: null,
    number: null,
    homeroom: null,
    points: 0,
    streak: 0,
    latestMessageId: null,
    unread: false,
  };
}

export async function rename(
  { engine }: Services,
  accountId: string,
  nickname: string,
): Promise<void> {
  await acrossSchools(engine, (orm) =>
    orm.update(accounts).set({ nickname }).where(eq(accounts.id, accountId)),
  );
}
