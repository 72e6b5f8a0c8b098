import { and, eq, ne } from 'drizzle-orm';
import { accounts, members } from '../db/schema';
import { acrossSchools, inSchoolTransaction } from '../db/transactions';
import { changeStaff } from '../people/staff';
import { Refusal } from '../refusal';
import { schoolScope } from '../schools/scope';
import type { Services } from '../services';
import { findAccount, type StoredAccount } from './credentials';
import { clearGuesses } from './rateLimits';
import { issueResetCode, type IssuedCode } from './resetCodes';

type OperatorServices = Pick<Services, 'engine' | 'clock'>;

async function accountOf({ engine }: OperatorServices, email: string): Promise<StoredAccount> {
  const account = await acrossSchools(engine, (orm) => findAccount(orm, eq(accounts.email, email)));
  if (!account) throw new Refusal('not_found', { message: 'No account has this e-mail.' });
  return account;
}

export async function issueOperatorResetCode(
  services: OperatorServices,
  email: string,
): Promise<IssuedCode> {
  const { id } = await accountOf(services, email);
  return acrossSchools(services.engine, async (orm) => {
    await clearGuesses(orm, email);
    return issueResetCode(orm, id, services.clock());
  });
}

/** Makes a teacher, even a pending one, an admin. Gives the school's name. */
export async function makeAdmin(services: OperatorServices, email: string): Promise<string> {
  const { id, kind } = await accountOf(services, email);
  const [membership] = await acrossSchools(services.engine, (orm) =>
    orm
      .select({ schoolId: members.schoolId })
      .from(members)
      .where(and(eq(members.accountId, id), ne(members.status, 'left'))),
  );
  if (kind !== 'teacher' || !membership) {
    throw new Refusal('forbidden', {
      message: 'Only a teacher who has joined a school can be made an admin.',
    });
  }
  return inSchoolTransaction(services.engine, membership.schoolId, 'exclusive', async (orm) => {
    const scope = await schoolScope(orm, membership.schoolId, services.clock());
    await changeStaff(scope, id, { status: 'active', role: 'admin' });
    return scope.school.name;
  });
}
