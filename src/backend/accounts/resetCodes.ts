import { and, eq, gt } from 'drizzle-orm';
import type { CallAnswer, ValidInput } from '@/contract';
import { RESET_CODE_DIGITS } from '@/contract/fields';
import type { Orm } from '../db/engine';
import { accounts, resetCodes } from '../db/schema';
import { acrossSchools, inOwnerTransaction } from '../db/transactions';
import { inOwnSchool, Refusal } from '../refusal';
import { drawDigits, fingerprint } from '../secrets';
import type { Services } from '../services';
import { findAccount, replacePassword, type StoredAccount } from './credentials';
import { hashPassword } from './passwords';
import { limitGuess, networkOf } from './rateLimits';
import { startSession } from './sessions';

const LIFETIME_MS = 24 * 3_600_000;

export type IssuedCode = CallAnswer<'issueStudentResetCode'>;

const hashOf = (email: string, code: string): string => fingerprint(`${email}:${code}`);

/** Replaces any earlier code of the account. The e-mail comes with it, as children forget theirs. */
export async function issueResetCode(orm: Orm, accountId: string, now: Date): Promise<IssuedCode> {
  const [account] = await orm
    .select({ email: accounts.email })
    .from(accounts)
    .where(eq(accounts.id, accountId));
  const { email } = inOwnSchool(account);
  const code = drawDigits(RESET_CODE_DIGITS);
  const issued = {
    codeHash: hashOf(email, code),
    expiresAt: new Date(now.getTime() + LIFETIME_MS),
  };
  await orm
    .insert(resetCodes)
    .values({ accountId, ...issued })
    .onConflictDoUpdate({ target: resetCodes.accountId, set: issued });
  return { code, email, expiresAt: issued.expiresAt.toISOString() };
}

/** Sets the new password and gives the account's one remaining session token. */
export async function resetPassword(
  services: Services,
  address: string,
  { email, code, password }: ValidInput<'resetPassword'>['body'],
): Promise<string> {
  const { engine, clock } = services;
  const holderOfCode = async (orm: Orm): Promise<StoredAccount | undefined> => {
    const account = await findAccount(orm, eq(accounts.email, email));
    const live = and(
      eq(resetCodes.codeHash, hashOf(email, code)),
      gt(resetCodes.expiresAt, clock()),
    );
    return account &&
      (await orm.$count(resetCodes, and(eq(resetCodes.accountId, account.id), live)))
      ? account
      : undefined;
  };
  const wrong = new Refusal('wrong_reset_code', { field: 'code' });

  const holder = await limitGuess(
    services,
    [
      ['resetCodeByAccount', email],
      ['secretByAddress', networkOf(address)],
    ],
    () => acrossSchools(engine, holderOfCode),
  );
  if (!holder) throw wrong;
  const passwordHash = await hashPassword(password);
  return inOwnerTransaction(engine, holder.id, async ({ orm }) => {
    if (!(await holderOfCode(orm))) throw wrong;
    await replacePassword(orm, holder, passwordHash);
    return startSession(orm, holder.id, clock());
  });
}
