import { not } from 'drizzle-orm';
import type { places, rewards, rules } from '../db/schema';
import { Refusal } from '../refusal';
import { own, type SchoolScope } from './scope';

/** Call after adding a row: the refusal rolls it back, and a retry of the last one still passes. */
export async function requireRoom(
  scope: SchoolScope,
  table: typeof places | typeof rules | typeof rewards,
  limit: number,
): Promise<void> {
  if ((await scope.orm.$count(table, own(scope, table, not(table.deleted)))) > limit) {
    throw new Refusal('limit_reached', {
      limit,
      message: `A school may have at most ${limit} of these.`,
    });
  }
}
