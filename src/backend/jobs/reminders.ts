import { and, eq, sql } from 'drizzle-orm';
import { checkStatus } from '@/domain/check';
import { REMINDER_HOUR } from '@/domain/reminders';
import { localDate, localHour } from '@/domain/schoolTime';
import { schools } from '../db/schema';
import { inSchoolTransaction } from '../db/transactions';
import { pushTo } from '../messages/push';
import { activeStudents, standingOf } from '../people/members';
import { schoolScope } from '../schools/scope';
import type { Services } from '../services';
import { eachSchool } from './eachSchool';

// After downtime a reminder goes out late, but not at a child's bedtime.
const LAST_HOUR = 20;

export function sendReminders(services: Services): Promise<void> {
  const { engine, clock } = services;
  return eachSchool(services, async ({ id, timeZone, remindedOn }) => {
    const now = clock();
    const date = localDate(now, timeZone);
    const hour = localHour(now, timeZone);
    if (remindedOn === date || hour < REMINDER_HOUR || hour > LAST_HOUR) return;

    const userIds = await inSchoolTransaction(engine, id, 'shared', async (orm) => {
      // Claimed before sending, so that nobody is reminded twice.
      const claimed = await orm
        .update(schools)
        .set({ remindedOn: date })
        .where(and(eq(schools.id, id), sql`reminded_on is distinct from ${date}`))
        .returning({ id: schools.id });
      if (claimed.length === 0) return [];
      const scope = await schoolScope(orm, id, now);
      return (await activeStudents(scope))
        .filter(
          (student) => checkStatus(standingOf(scope, student), scope.hasRules).status === 'open',
        )
        .flatMap(({ accountId }) => accountId ?? []);
    });
    try {
      await pushTo(services, userIds, { kind: 'reminder', date });
    } catch (error) {
      await inSchoolTransaction(engine, id, 'shared', (orm) =>
        orm.update(schools).set({ remindedOn }).where(eq(schools.id, id)),
      );
      throw error;
    }
  });
}
