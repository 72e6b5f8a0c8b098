import { eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { ValidInput } from '@/contract';
import type { StaffMember } from '@/contract/calls/people';
import { id } from '@/contract/fields';
import type { SchoolClass } from '@/contract/shapes';
import { issueResetCode, type IssuedCode } from '../accounts/resetCodes';
import { accounts, members, resetCodes } from '../db/schema';
import { PAGE_PROBE, pager, type ListSlice } from '../paging';
import { inOwnSchool, invalid, Refusal } from '../refusal';
import { own, type MemberScope, type SchoolScope } from '../schools/scope';
import { countAdmins } from './departure';
import { memberColumns } from './memberColumns';
import { isPresentStaff, staffByUserId, updateMember, type Member } from './members';
import { homeroomOf, presentUser } from './present';
import { requireGrade } from './seats';

interface StaffRow {
  member: Member;
  nickname: string;
  email: string;
}

const staffPager = pager('staff', z.tuple([z.boolean(), id]));
const isApproved = sql`(${members.status} = 'active')`;

const selectStaff = (scope: SchoolScope, ...conditions: (SQL | undefined)[]): Promise<StaffRow[]> =>
  scope.orm
    .select({ member: memberColumns, nickname: accounts.nickname, email: accounts.email })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.accountId))
    .where(own(scope, members, isPresentStaff, ...conditions))
    .orderBy(isApproved, members.id)
    .limit(PAGE_PROBE);

const presentStaff = (scope: SchoolScope, { member, nickname, email }: StaffRow): StaffMember => ({
  ...presentUser(scope, member, nickname),
  email,
  homeroom: homeroomOf(member),
});

export async function listStaff(
  scope: MemberScope,
  cursor: string | undefined,
): Promise<ListSlice<StaffMember>> {
  const isAdmin = scope.member.role === 'admin';
  const after = staffPager.after(cursor);
  const rows = await selectStaff(
    scope,
    isAdmin ? undefined : isApproved,
    after && sql`(${isApproved}, ${members.id}) > (${after[0]}, ${after[1]})`,
  );
  return staffPager.page(
    rows,
    ({ member }) => [member.status === 'active', member.id],
    (row) => ({ ...presentStaff(scope, row), email: isAdmin ? row.email : null }),
  );
}

export async function changeStaff(
  scope: SchoolScope,
  userId: string,
  change: ValidInput<'changeStaff'>['body'],
): Promise<StaffMember> {
  const member = await staffByUserId(scope, userId);
  const { status = member.status, role = member.role } = change;
  if (status === 'pending' && role === 'admin')
    throw invalid('role', 'malformed', 'Approve this teacher first');
  if (member.role === 'admin' && role !== 'admin' && (await countAdmins(scope)) === 1)
    throw new Refusal('last_admin');
  // A code issued to a teacher must not open an admin's account.
  if (member.role !== role)
    await scope.orm.delete(resetCodes).where(eq(resetCodes.accountId, userId));
  await updateMember(scope, member, { status, role });
  return presentStaff(scope, inOwnSchool((await selectStaff(scope, eq(members.id, member.id)))[0]));
}

export async function issueStaffResetCode(scope: SchoolScope, userId: string): Promise<IssuedCode> {
  const { role, status } = await staffByUserId(scope, userId);
  if (role !== 'teacher' || status !== 'active') {
    throw new Refusal('forbidden', {
      message: 'Reset codes are for approved teachers who are not admins.',
    });
  }
  return issueResetCode(scope.orm, userId, scope.now);
}

export function setHomeroom(scope: MemberScope, homeroom: SchoolClass | null): Promise<void> {
  requireGrade(scope, homeroom?.grade);
  return updateMember(scope, scope.member, {
    homeroomGrade: homeroom?.grade ?? null,
    homeroomClassNo: homeroom?.classNo ?? null,
  });
}
