import { randomUUID } from 'node:crypto';
import type { ValidInput } from '@/contract';
import { needsGuardianConsent } from '@/domain/school';
import { DEFAULT_TIME_ZONE, localDate } from '@/domain/schoolTime';
import { accounts, consents } from '../db/schema';
import { inOwnerTransaction } from '../db/transactions';
import { invalid, Refusal } from '../refusal';
import type { Services } from '../services';
import { hashPassword } from './passwords';
import { networkOf, spend } from './rateLimits';
import { startSession } from './sessions';

/** Creates the account and gives its first session token. */
export async function signUp(
  services: Services,
  address: string,
  form: ValidInput<'signUp'>['body'],
): Promise<string> {
  const { email, nickname, birthYear, role: kind } = form;
  const now = services.clock();
  const thisYear = Number(localDate(now, DEFAULT_TIME_ZONE).slice(0, 4));
  if (birthYear > thisYear) throw invalid('birthYear', 'tooLarge', 'Is in the future', thisYear);
  const needsConsent = needsGuardianConsent(birthYear, thisYear);
  if (needsConsent && !form.guardianConfirmed)
    throw new Refusal('consent_required', { field: 'guardianConfirmed' });

  await spend(services, [['signUpByAddress', networkOf(address)]]);
  const passwordHash = await hashPassword(form.password);
  const id = randomUUID();
  return inOwnerTransaction(services.engine, null, async ({ orm }) => {
    const created = await orm
      .insert(accounts)
      .values({ id, email, passwordHash, nickname, birthYear, kind, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: accounts.id });
    if (created.length === 0) throw new Refusal('email_taken', { field: 'email' });
    if (needsConsent)
      await orm
        .insert(consents)
        .values({ accountId: id, guardianConfirmed: true, confirmedAt: now });
    return startSession(orm, id, now);
  });
}
