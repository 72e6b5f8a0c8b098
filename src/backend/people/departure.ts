import { eq, not } from 'drizzle-orm';
import { exchanges, members, resetCodes } from '../db/schema';
import { anyUuid } from '../db/statements';
import { Refusal } from '../refusal';
import { own, updateSchool, type SchoolScope } from '../schools/scope';
import { refundPending } from '../store/refunds';
import { isPresent, isPresentStaff, type Member } from './members';
import { endSeats } from './seats';

export const countAdmins = (scope: SchoolScope): Promise<number> =>
  scope.orm.$count(members, own(scope, members, isPresentStaff, eq(members.role, 'admin')));

/** Every way of leaving a school ends here. Points and history stay with the membership. */
export async function depart(scope: SchoolScope, leavers: Member[]): Promise<void> {
  const { orm } = scope;
  const ids = anyUuid(leavers.map(({ id }) => id));
  // Only an admin can be the last to go, and admins leave one at a time.
  if (leavers.some(({ role }) => role === 'admin') && (await countAdmins(scope)) === 1) {
    const staying = await orm.$count(
      members,
      own(scope, members, isPresent, not(eq(members.id, ids))),
    );
    if (staying > 0) throw new Refusal('last_admin');
    await updateSchool(scope, { code: null });
  }
  await endSeats(scope, leavers, scope.today);
  await refundPending(scope, eq(exchanges.memberId, ids), null);
  await orm
    .delete(resetCodes)
    .where(eq(resetCodes.accountId, anyUuid(leavers.flatMap(({ accountId }) => accountId ?? []))));
  await orm
    .update(members)
    .set({ status: 'left', homeroomGrade: null, homeroomClassNo: null })
    .where(own(scope, members, eq(members.id, ids)));
}
