import { and, eq, notExists, sql } from 'drizzle-orm';
import { accounts, deliveries, members, messages, seats, UNSET } from '../db/schema';
import { anyUuid } from '../db/statements';
import { depart } from '../people/departure';
import { findMembers, updateMember, type Member } from '../people/members';
import { own, schoolScope, type SchoolScope } from '../schools/scope';
import type { Services } from '../services';
import { proveOwnPassword } from './credentials';
import { clearGuesses } from './rateLimits';
import type { Caller } from './sessions';

/** Checks and transactions stay under the membership, which no longer says whose it was. */
async function anonymise(scope: SchoolScope, member: Member): Promise<void> {
  const { orm } = scope;
  if (member.status !== 'left') await depart(scope, [member]);
  await orm
    .update(seats)
    .set({ number: UNSET })
    .where(own(scope, seats, eq(seats.memberId, member.id)));
  const received = await orm
    .delete(deliveries)
    .where(own(scope, deliveries, eq(deliveries.memberId, member.id)))
    .returning({ ordinal: deliveries.ordinal });
  const otherRecipients = orm
    .select({ ordinal: deliveries.ordinal })
    .from(deliveries)
    .where(own(scope, deliveries, eq(deliveries.ordinal, messages.ordinal)));
  const personal = sql`(${messages.kind} = 'praise' or ${messages.recipients} = 1)`;
  await orm
    .delete(messages)
    .where(
      own(
        scope,
        messages,
        and(
          eq(messages.ordinal, anyUuid(received.map(({ ordinal }) => ordinal))),
          personal,
          notExists(otherRecipients),
        ),
      ),
    );
  await updateMember(scope, member, { accountId: null });
}

export async function deleteAccount(
  services: Services,
  caller: Caller,
  address: string,
  password: string,
): Promise<void> {
  const asOwner = await proveOwnPassword(services, caller, {
    password,
    address,
    field: 'password',
  });
  await asOwner(async ({ orm, visit }, account) => {
    const itsOwn = eq(members.accountId, account.id);
    // Former schools too, in a fixed order so that two deletions cannot deadlock.
    const memberships = await orm
      .select({ schoolId: members.schoolId })
      .from(members)
      .where(itsOwn)
      .orderBy(members.schoolId);
    for (const { schoolId } of memberships) {
      await visit(schoolId, 'exclusive', async () => {
        const scope = await schoolScope(orm, schoolId, services.clock());
        for (const member of await findMembers(scope, itsOwn)) await anonymise(scope, member);
      });
    }
    await orm.delete(accounts).where(eq(accounts.id, account.id));
    await clearGuesses(orm, account.email);
  });
}
