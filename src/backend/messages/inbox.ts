import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Message } from '@/contract/calls/messages';
import { id as uuid } from '@/contract/fields';
import type { Me } from '@/contract/shapes';
import { accounts, deliveries, members, messages } from '../db/schema';
import { ofMember, param, statement } from '../db/statements';
import { PAGE_PROBE, pager, type ListSlice } from '../paging';
import { updateMember, type Member } from '../people/members';
import { inOwnSchool } from '../refusal';
import { own, type MemberScope } from '../schools/scope';

const inboxPager = pager('inbox', uuid);

const isNewTo = (member: Member, ordinal: string): boolean =>
  ordinal > (member.inboxReadThrough ?? '');

/** A page of a student's deliveries. */
function deliveredTo(scope: MemberScope, before?: string): SQL {
  const page = scope.orm
    .select({ ordinal: deliveries.ordinal })
    .from(deliveries)
    .where(
      own(
        scope,
        deliveries,
        eq(deliveries.memberId, scope.member.id),
        before ? lt(deliveries.ordinal, before) : undefined,
      ),
    )
    .orderBy(desc(deliveries.ordinal))
    .limit(PAGE_PROBE);
  return sql`${messages.ordinal} = any(array${page})`;
}

export async function listInbox(
  scope: MemberScope,
  cursor: string | undefined,
): Promise<ListSlice<Message>> {
  const { member } = scope;
  const isStudent = member.role === 'student';
  const before = inboxPager.after(cursor);
  const rows = await scope.orm
    .select({ message: messages, sender: accounts.nickname })
    .from(messages)
    .innerJoin(
      members,
      and(eq(members.schoolId, messages.schoolId), eq(members.id, messages.memberId)),
    )
    .leftJoin(accounts, eq(accounts.id, members.accountId))
    .where(
      own(
        scope,
        messages,
        isStudent ? deliveredTo(scope, before) : undefined,
        before ? lt(messages.ordinal, before) : undefined,
      ),
    )
    .orderBy(desc(messages.ordinal))
    .limit(PAGE_PROBE);
  return inboxPager.page(
    rows,
    ({ message }) => message.ordinal,
    ({ message, sender }) => {
      const { id, kind, title, body, grade, classNo } = message;
      const concernsThem = isStudent || (kind === 'notice' && message.memberId !== member.id);
      return {
        id,
        kind,
        title,
        body,
        sender,
        createdAt: message.createdAt.toISOString(),
        unread: concernsThem && isNewTo(member, message.ordinal),
        sentTo: isStudent ? undefined : { grade, classNo, students: message.recipients },
      };
    },
  );
}

type Latest = { id: string; ordinal: string };
type Reader = { schoolId: string; memberId: string };

const latestForStudent = statement<Reader, Latest>(
  'latest_delivery',
  sql`select id, ordinal from messages where school_id = ${param('schoolId')} and ordinal = (
    select ordinal from deliveries where ${ofMember}
    order by ordinal desc limit 1)`,
);

// Staff can read all praise, but only colleagues' notices ring their bell.
const latestForStaff = statement<Reader, Latest>(
  'latest_notice',
  sql`select id, ordinal from messages
    where school_id = ${param('schoolId')} and kind = 'notice' and member_id <> ${param('memberId')}
    order by ordinal desc limit 1`,
);

export async function inboxState({
  orm,
  school,
  member,
}: MemberScope): Promise<Pick<Me, 'latestMessageId' | 'unread'>> {
  const select = member.role === 'student' ? latestForStudent : latestForStaff;
  const [latest] = await select(orm, { schoolId: school.id, memberId: member.id });
  return {
    latestMessageId: latest?.id ?? null,
    unread: latest !== undefined && isNewTo(member, latest.ordinal),
  };
}

export async function markInboxRead(scope: MemberScope, messageId: string): Promise<void> {
  const [message] = await scope.orm
    .select({ ordinal: messages.ordinal })
    .from(messages)
    .where(own(scope, messages, eq(messages.id, messageId)));
  const { ordinal } = inOwnSchool(message);
  if (isNewTo(scope.member, ordinal))
    await updateMember(scope, scope.member, { inboxReadThrough: ordinal });
}
