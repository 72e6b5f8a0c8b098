import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { addDays, addMonths, laterOf, monthOf, type IsoMonth } from '@/domain/dates';
import { isWithheld, NO_FIGURES } from '@/domain/groupScore';
import { localDate } from '@/domain/schoolTime';
import { schools, schoolScores, scoreRevisions } from '../db/schema';
import { acrossSchools, inOwnerTransaction } from '../db/transactions';
import { wholeSchoolIn } from '../figures/totals';
import { inOwnSchool } from '../refusal';
import { schoolScope, updateSchool, type SchoolScope } from '../schools/scope';
import type { Services } from '../services';
import { eachSchool, type SchoolProgress } from './eachSchool';

type Aggregate = typeof schoolScores.$inferInsert;

/** This month, and earlier ones that a late sync, a calendar edit or downtime may have changed. */
async function staleAggregates(
  scope: SchoolScope,
  { createdAt }: SchoolProgress,
): Promise<Aggregate[]> {
  const { id: schoolId, name, level, region, timeZone } = scope.school;
  const [progress] = await scope.orm
    .select({ scoredOn: schools.scoredOn })
    .from(schools)
    .where(eq(schools.id, schoolId));
  const first = laterOf(
    addDays(inOwnSchool(progress).scoredOn, -1),
    localDate(createdAt, timeZone),
  );
  const aggregates: Aggregate[] = [];
  for (let month = monthOf(first); month <= monthOf(scope.today); month = addMonths(month, 1)) {
    const group = await wholeSchoolIn(scope, month);
    if (!group) continue;
    const withheld = isWithheld(group.someMembers.size);
    const { score, participationRate, avgScore } = withheld ? NO_FIGURES : group;
    aggregates.push({
      month,
      schoolId,
      name,
      level,
      region,
      score,
      participationRate,
      avgScore,
      withheld,
      updatedAt: scope.now,
    });
  }
  if (progress?.scoredOn !== scope.today) await updateSchool(scope, { scoredOn: scope.today });
  return aggregates;
}

/** The national job. Each school's figures are worked out inside it; only the aggregate comes out. */
export async function publishSchoolScores(services: Services): Promise<void> {
  const { engine, clock } = services;
  const months = new Set<IsoMonth>();
  await eachSchool(services, (school) =>
    inOwnerTransaction(engine, null, async ({ orm, visit }) => {
      const aggregates = await visit(school.id, 'shared', async () =>
        staleAggregates(await schoolScope(orm, school.id, clock()), school),
      );
      for (const aggregate of aggregates) {
        await orm
          .insert(schoolScores)
          .values(aggregate)
          .onConflictDoUpdate({
            target: [schoolScores.month, schoolScores.schoolId],
            set: aggregate,
          });
        months.add(aggregate.month);
      }
    }),
  );
  for (const month of months) {
    const revision = randomUUID();
    await acrossSchools(engine, (orm) =>
      orm
        .insert(scoreRevisions)
        .values({ month, revision })
        .onConflictDoUpdate({ target: scoreRevisions.month, set: { revision } }),
    );
  }
}
