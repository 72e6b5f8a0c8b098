import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { PushPayload } from '@/contract/push';
import { deliveries, members, messages, sessions } from '../db/schema';
import { anyUuid } from '../db/statements';
import { acrossSchools, inSchoolTransaction } from '../db/transactions';
import { errorDetails } from '../errorDetails';
import { isActiveStudent } from '../people/members';
import type { Services } from '../services';

export interface MessageKey {
  schoolId: string;
  ordinal: string;
}

/**
 * With no vendor there is nothing to transmit: messages are already in the Inbox, which the app
 * polls, and phones schedule their own reminder.
 */
export const localPush: Services['push'] = { send: async () => {} };

const MINUTE_MS = 60_000;
const GIVE_UP_MS = 24 * 60 * MINUTE_MS;

/** Each wait is as long as all before it. After a day the message is left to the Inbox. */
export function nextPushAttempt(createdAt: Date, now: Date): Date | null {
  const age = now.getTime() - createdAt.getTime();
  return age >= GIVE_UP_MS ? null : new Date(now.getTime() + Math.max(age, MINUTE_MS));
}

export async function pushTo(
  { engine, push }: Services,
  userIds: string[],
  payload: PushPayload,
): Promise<void> {
  if (userIds.length === 0) return;
  const held = await acrossSchools(engine, (orm) =>
    orm
      .select({ token: sessions.pushToken })
      .from(sessions)
      .where(and(eq(sessions.accountId, anyUuid(userIds)), isNotNull(sessions.pushToken))),
  );
  await push.send({ userIds, tokens: held.flatMap(({ token }) => token ?? []) }, payload);
}

async function attemptPush(services: Services, { schoolId, ordinal }: MessageKey): Promise<void> {
  const { engine, clock } = services;
  const thisMessage = and(eq(messages.schoolId, schoolId), eq(messages.ordinal, ordinal));
  const dueAt = (pushDueAt: Date | null): Promise<unknown> =>
    inSchoolTransaction(engine, schoolId, 'shared', (orm) =>
      orm.update(messages).set({ pushDueAt }).where(thisMessage),
    );

  const { message, recipients } = await inSchoolTransaction(
    engine,
    schoolId,
    'snapshot',
    async (orm) => ({
      message: (await orm.select().from(messages).where(thisMessage))[0],
      recipients: await orm
        .select({ accountId: members.accountId })
        .from(members)
        .where(
          and(
            eq(members.schoolId, schoolId),
            isActiveStudent,
            sql`${members.id} = any(array(select member_id from ${deliveries} where school_id = ${schoolId} and ordinal = ${ordinal}))`,
          ),
        ),
    }),
  );
  if (!message) return;
  const { id: messageId, kind, title, body, createdAt } = message;
  try {
    await pushTo(
      services,
      recipients.flatMap(({ accountId }) => accountId ?? []),
      { kind, messageId, title, body },
    );
  } catch (error) {
    await dueAt(nextPushAttempt(createdAt, clock()));
    throw error;
  }
  await dueAt(null);
}

/** Never fails: a push that does not go out stays due, and the retry job finds it. */
export const pushMessage = (services: Services, key: MessageKey): Promise<void> =>
  attemptPush(services, key).catch((error: unknown) =>
    services.log.error(errorDetails(error), 'Push failed'),
  );
