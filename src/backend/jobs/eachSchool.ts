import { and, gt, isNotNull, type SQL } from 'drizzle-orm';
import { schools } from '../db/schema';
import { acrossSchools } from '../db/transactions';
import { errorDetails } from '../errorDetails';
import type { Services } from '../services';

const BATCH = 200;

export type SchoolProgress = Pick<
  typeof schools.$inferSelect,
  'id' | 'timeZone' | 'settledOn' | 'remindedOn' | 'createdAt'
>;

/** Visits every school that has members, a batch at a time. A school that fails waits for the next run. */
export async function eachSchool(
  { engine, log }: Services,
  work: (school: SchoolProgress) => Promise<void>,
): Promise<void> {
  const { id, timeZone, settledOn, remindedOn, createdAt } = schools;
  let after: SQL | undefined;
  for (;;) {
    const batch = await acrossSchools(engine, (orm) =>
      orm
        .select({ id, timeZone, settledOn, remindedOn, createdAt })
        .from(schools)
        .where(and(isNotNull(schools.code), after))
        .orderBy(id)
        .limit(BATCH),
    );
    for (const school of batch) {
      await work(school).catch((error: unknown) => {
        log.error({ schoolId: school.id, ...errorDetails(error) }, 'A job failed for one school');
      });
    }
    const last = batch[BATCH - 1];
    if (!last) break;
    after = gt(id, last.id);
  }
}
