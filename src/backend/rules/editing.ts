import { randomUUID } from 'node:crypto';
import { eq, not, sql, type SQL } from 'drizzle-orm';
import type { ValidInput } from '@/contract';
import type { EditablePlace } from '@/contract/calls/rules';
import { LIMITS } from '@/contract/limits';
import { starterRules, type Language } from '@/domain/starterRules';
import { places, rules } from '../db/schema';
import { anyUuid } from '../db/statements';
import { inOwnSchool, notDeleted, Refusal } from '../refusal';
import { requireRoom } from '../schools/room';
import { own, type SchoolScope } from '../schools/scope';

type Ordered = typeof places | typeof rules;

export async function listPlaces(scope: SchoolScope): Promise<EditablePlace[]> {
  const { orm } = scope;
  const placeRows = await orm
    .select()
    .from(places)
    .where(own(scope, places, not(places.deleted)))
    .orderBy(places.position);
  const ruleRows = await orm
    .select()
    .from(rules)
    .where(own(scope, rules, not(rules.deleted)))
    .orderBy(rules.position);
  return placeRows.map(({ id, name }) => ({
    id,
    name,
    rules: ruleRows.filter(({ placeId }) => placeId === id),
  }));
}

const withId = (scope: SchoolScope, table: Ordered, id: string): SQL | undefined =>
  own(scope, table, eq(table.id, id));

const lastPosition = (scope: SchoolScope, table: Ordered): SQL =>
  sql`(select coalesce(max(position), 0) + 1 from ${table} where school_id = ${scope.school.id})`;

async function find(scope: SchoolScope, table: Ordered, id: string): Promise<{ deleted: boolean }> {
  const [row] = await scope.orm
    .select({ deleted: table.deleted })
    .from(table)
    .where(withId(scope, table, id));
  return inOwnSchool(row);
}

export async function addPlace(
  scope: SchoolScope,
  { id = randomUUID(), name }: ValidInput<'addPlace'>['body'],
): Promise<{ id: string }> {
  await scope.orm
    .insert(places)
    .values({ schoolId: scope.school.id, id, name, position: lastPosition(scope, places) })
    .onConflictDoUpdate({ target: [places.schoolId, places.id], set: { name } });
  await requireRoom(scope, places, LIMITS.places);
  return { id };
}

export async function renamePlace(scope: SchoolScope, id: string, name: string): Promise<void> {
  notDeleted(await find(scope, places, id));
  await scope.orm
    .update(places)
    .set({ name })
    .where(withId(scope, places, id));
}

export async function deletePlace(scope: SchoolScope, id: string): Promise<void> {
  await find(scope, places, id);
  if (await scope.orm.$count(rules, own(scope, rules, eq(rules.placeId, id), not(rules.deleted))))
    throw new Refusal('place_not_empty');
  await scope.orm
    .update(places)
    .set({ deleted: true })
    .where(withId(scope, places, id));
}

export async function addRule(
  scope: SchoolScope,
  { id = randomUUID(), ...rule }: ValidInput<'addRule'>['body'],
): Promise<{ id: string }> {
  notDeleted(await find(scope, places, rule.placeId));
  await scope.orm
    .insert(rules)
    .values({ schoolId: scope.school.id, id, ...rule, position: lastPosition(scope, rules) })
    .onConflictDoUpdate({ target: [rules.schoolId, rules.id], set: rule });
  await requireRoom(scope, rules, LIMITS.rules);
  return { id };
}

export async function changeRule(
  scope: SchoolScope,
  id: string,
  change: ValidInput<'changeRule'>['body'],
): Promise<void> {
  notDeleted(await find(scope, rules, id));
  const { placeId } = change;
  if (placeId) notDeleted(await find(scope, places, placeId));
  // A rule that moves to another place goes to its end.
  const position = sql`case when place_id <> ${placeId ?? null} then ${lastPosition(scope, rules)} else position end`;
  await scope.orm
    .update(rules)
    .set({ ...change, position })
    .where(withId(scope, rules, id));
}

export async function deleteRule(scope: SchoolScope, id: string): Promise<void> {
  await find(scope, rules, id);
  await scope.orm
    .update(rules)
    .set({ deleted: true })
    .where(withId(scope, rules, id));
}

/** The named rows come first, in this order; the others keep theirs. */
export async function putInOrder(scope: SchoolScope, table: Ordered, ids: string[]): Promise<void> {
  const known = await scope.orm.$count(table, own(scope, table, eq(table.id, anyUuid(ids))));
  if (known < new Set(ids).size) throw new Refusal('forbidden');
  await scope.orm
    .update(table)
    .set({
      position: sql`coalesce(array_position(${sql.param(ids)}::uuid[], id), position + ${ids.length})`,
    })
    .where(own(scope, table, not(table.deleted)));
}

export async function addStarterRules(scope: SchoolScope, language: Language): Promise<void> {
  const existing = await listPlaces(scope);
  if (existing.some((place) => place.rules.length > 0)) return;
  for (const { name, rules: starters } of starterRules(scope.school.level, language)) {
    const place =
      existing.find((candidate) => candidate.name === name) ?? (await addPlace(scope, { name }));
    for (const starter of starters) await addRule(scope, { placeId: place.id, ...starter });
  }
}
