import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { IsoMonth } from '@/domain/dates';
import type { GroupFigures } from '@/domain/groupScore';
import type { Orm } from '../db/engine';
import { schoolScores, scoreRevisions } from '../db/schema';
import { param, perConnection } from '../db/statements';
import type { School } from '../schools/scope';

/** One line of a ranking, before it is given its rank. */
export interface Contender extends GroupFigures {
  key: string;
  name: string;
  withheld: boolean;
  grade?: number;
  classNo?: number;
}

// Holds rows, not boards, to a limit: a national board is a thousand times a regional one.
const cache = new LRUCache<string, Contender[]>({
  maxSize: 50_000,
  sizeCalculation: ({ length }) => 1 + length,
});

const selectRevision = perConnection((orm) =>
  orm
    .select({ revision: scoreRevisions.revision })
    .from(scoreRevisions)
    .where(eq(scoreRevisions.month, param('month')))
    .prepare('score_revision'),
);

/** The public aggregates of a month, best first: all of them, or those of one level and region. */
export async function publicBoard(
  orm: Orm,
  month: IsoMonth,
  peersOf?: School,
): Promise<readonly Contender[]> {
  const [published] = await selectRevision(orm).execute({ month });
  if (!published) return [];
  const key = [month, published.revision, peersOf?.level, peersOf?.region].join();
  const cached = cache.get(key);
  if (cached) return cached;
  const { schoolId, name, score, participationRate, avgScore, withheld, level, region } =
    schoolScores;
  const board = await orm
    .select({ key: schoolId, name, score, participationRate, avgScore, withheld })
    .from(schoolScores)
    .where(
      and(
        eq(schoolScores.month, month),
        peersOf && and(eq(level, peersOf.level), eq(region, peersOf.region)),
      ),
    )
    .orderBy(sql`${score} desc nulls last`, schoolId);
  cache.set(key, board);
  return board;
}
