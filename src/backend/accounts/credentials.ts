import { eq, type SQL } from 'drizzle-orm';
import type { Orm } from '../db/engine';
import { accounts, resetCodes } from '../db/schema';
import { acrossSchools, inOwnerTransaction, type OwnerTransaction } from '../db/transactions';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { hashPassword, passwordMatches } from './passwords';
import { clearGuesses, limitGuess, networkOf } from './rateLimits';
import { endOtherSessions, startSession, type Caller } from './sessions';

export type StoredAccount = typeof accounts.$inferSelect;

export async function findAccount(orm: Orm, which: SQL): Promise<StoredAccount | undefined> {
  const [account] = await orm.select().from(accounts).where(which);
  return account;
}

/** For a caller with a session, whose account may have been deleted a moment ago. */
export async function accountById(orm: Orm, accountId: string): Promise<StoredAccount> {
  const account = await findAccount(orm, eq(accounts.id, accountId));
  if (!account) throw new Refusal('unauthenticated');
  return account;
}

interface PasswordClaim {
  email: string;
  password: string;
  address: string;
  /** The field to blame, where the e-mail is already known to be right. */
  field?: string;
}

export type AsOwnerOf = <T>(
  work: (transaction: OwnerTransaction, account: StoredAccount) => Promise<T>,
) => Promise<T>;

/** Checks a password, and gives a way to lock its account that fails if it has changed meanwhile. */
async function provePassword(
  services: Services,
  { email, password, address, field }: PasswordClaim,
): Promise<AsOwnerOf> {
  const proven = await limitGuess(
    services,
    [
      ['passwordByAccount', email],
      ['secretByAddress', networkOf(address)],
    ],
    async () => {
      const found = await acrossSchools(services.engine, (orm) =>
        findAccount(orm, eq(accounts.email, email)),
      );
      return found && (await passwordMatches(found.passwordHash, password)) ? found : undefined;
    },
  );
  if (!proven) throw new Refusal('wrong_credentials', { field });
  return (work) =>
    inOwnerTransaction(services.engine, proven.id, async (transaction) => {
      const account = await findAccount(transaction.orm, eq(accounts.id, proven.id));
      if (account?.passwordHash !== proven.passwordHash)
        throw new Refusal('wrong_credentials', { field });
      return work(transaction, account);
    });
}

export async function proveOwnPassword(
  services: Services,
  caller: Caller,
  claim: Omit<PasswordClaim, 'email'>,
): Promise<AsOwnerOf> {
  const { email } = await acrossSchools(services.engine, (orm) =>
    accountById(orm, caller.accountId),
  );
  return provePassword(services, { ...claim, email });
}

export async function signIn(services: Services, claim: PasswordClaim): Promise<string> {
  const asOwner = await provePassword(services, claim);
  return asOwner(({ orm }, account) => startSession(orm, account.id, services.clock()));
}

export async function replacePassword(
  orm: Orm,
  account: StoredAccount,
  passwordHash: string,
  keptTokenHash?: string,
): Promise<void> {
  await orm.update(accounts).set({ passwordHash }).where(eq(accounts.id, account.id));
  await orm.delete(resetCodes).where(eq(resetCodes.accountId, account.id));
  await endOtherSessions(orm, account.id, keptTokenHash);
  await clearGuesses(orm, account.email);
}

export async function changePassword(
  services: Services,
  caller: Caller,
  address: string,
  change: { current: string; password: string },
): Promise<void> {
  const asOwner = await proveOwnPassword(services, caller, {
    password: change.current,
    address,
    field: 'current',
  });
  const passwordHash = await hashPassword(change.password);
  await asOwner(({ orm }, account) =>
    replacePassword(orm, account, passwordHash, caller.tokenHash),
  );
}
