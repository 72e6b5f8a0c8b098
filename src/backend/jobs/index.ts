import { lt, lte } from 'drizzle-orm';
import { oldestLiveUse } from '../accounts/sessions';
import { attempts, messages, resetCodes, sessions } from '../db/schema';
import { acrossSchools } from '../db/transactions';
import { pushMessage } from '../messages/push';
import type { Services } from '../services';
import { settleSchools } from './nightlySettlement';
import { sendReminders } from './reminders';
import { publishSchoolScores } from './schoolScores';

const PUSHES_PER_RUN = 1000;

async function retryPushes(services: Services): Promise<void> {
  const due = await acrossSchools(services.engine, (orm) =>
    orm
      .select({ schoolId: messages.schoolId, ordinal: messages.ordinal })
      .from(messages)
      .where(lte(messages.pushDueAt, services.clock()))
      .orderBy(messages.pushDueAt)
      .limit(PUSHES_PER_RUN),
  );
  for (const key of due) await pushMessage(services, key);
}

function dropExpired({ engine, clock }: Services): Promise<void> {
  return acrossSchools(engine, async (orm) => {
    const now = clock();
    await orm.delete(attempts).where(lte(attempts.windowEndsAt, now));
    await orm.delete(resetCodes).where(lte(resetCodes.expiresAt, now));
    await orm.delete(sessions).where(lt(sessions.lastUsedOn, oldestLiveUse(now)));
  });
}

/** Each job finds its own outstanding work, so a run is always safe and catches up on missed ones. */
export const JOBS = {
  settlement: { cron: '*/15 * * * *', run: settleSchools },
  reminders: { cron: '*/5 * * * *', run: sendReminders },
  scores: { cron: '*/15 * * * *', run: publishSchoolScores },
  pushRetries: { cron: '* * * * *', run: retryPushes },
  cleanUp: { cron: '17 * * * *', run: dropExpired },
} as const;

export type JobName = keyof typeof JOBS;
