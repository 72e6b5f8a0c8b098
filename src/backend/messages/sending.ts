import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { v7 as nextOrdinal } from 'uuid';
import type { CallAnswer, ValidInput } from '@/contract';
import { LIMITS } from '@/contract/limits';
import { members, messages, seats } from '../db/schema';
import { anyUuid } from '../db/statements';
import { requireGrade } from '../people/seats';
import { inClass, isHeld } from '../people/students';
import { invalid, Refusal } from '../refusal';
import { own, type MemberScope } from '../schools/scope';
import { nextPushAttempt, type MessageKey } from './push';

type Draft = ValidInput<'sendMessage'>['body'];

async function recipientsOf(scope: MemberScope, { kind, audience }: Draft): Promise<string[]> {
  const { userIds } = audience;
  requireGrade(scope, audience.grade);
  const found = await scope.orm
    .select({ id: members.id })
    .from(seats)
    .innerJoin(members, and(eq(members.schoolId, seats.schoolId), eq(members.id, seats.memberId)))
    .where(
      own(
        scope,
        seats,
        isHeld,
        userIds ? eq(members.accountId, anyUuid(userIds)) : inClass(audience),
      ),
    );
  if (userIds && found.length < new Set(userIds).size) {
    throw new Refusal('forbidden', {
      field: 'audience',
      message: 'Someone named is not a student of this school.',
    });
  }
  const most = LIMITS.praiseRecipients;
  if (kind === 'praise' && found.length === 0)
    throw invalid('audience', 'tooFew', 'Has no students', 1);
  if (kind === 'praise' && found.length > most)
    throw invalid('audience', 'tooMany', `Has more than ${most} students`, most);
  return found.map(({ id }) => id);
}

/** `toPush` is absent for a retry, which sends nothing again. */
export async function sendMessage(
  scope: MemberScope,
  draft: Draft,
): Promise<CallAnswer<'sendMessage'> & { toPush?: MessageKey }> {
  const { orm, member, now } = scope;
  const { id = randomUUID(), kind, title, body, audience } = draft;
  const [known] = await orm
    .select()
    .from(messages)
    .where(own(scope, messages, eq(messages.id, id)));
  if (known && known.memberId !== member.id) throw new Refusal('forbidden');
  if (known) return known;

  const recipients = await recipientsOf(scope, draft);
  const key = { schoolId: scope.school.id, ordinal: nextOrdinal() };
  const { grade, classNo } = audience.userIds ? {} : audience;
  await orm.insert(messages).values({
    ...key,
    id,
    memberId: member.id,
    kind,
    title,
    body,
    grade,
    classNo,
    recipients: recipients.length,
    pushDueAt: nextPushAttempt(now, now),
    createdAt: now,
  });
  await orm.execute(sql`
    insert into deliveries (school_id, member_id, ordinal)
    select ${key.schoolId}, unnest(${sql.param(recipients)}::uuid[]), ${key.ordinal}`);
  return { id, recipients: recipients.length, toPush: key };
}
