import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { EditablePlace } from '@/contract/calls/rules';
import { id as uuid } from '@/contract/fields';
import { updateRuledSpans } from '@/domain/calendar';
import { rulesOf, type AskedPlace, type AskedRule } from '@/domain/rules';
import { ruleSets } from '../db/schema';
import { inOwnSchool } from '../refusal';
import { own, updateSchool, type SchoolScope } from '../schools/scope';

export interface RuleSet {
  id: string;
  places: AskedPlace[];
  rules: AskedRule[];
}

// Sets never change once written.
const cache = new LRUCache<string, RuleSet>({
  maxSize: 50_000,
  sizeCalculation: ({ rules }) => 1 + rules.length,
});

export async function findRuleSet(scope: SchoolScope, id: string): Promise<RuleSet | undefined> {
  const key = scope.school.id + id;
  const cached = cache.get(key);
  if (cached || !uuid.safeParse(id).success) return cached;
  const [row] = await scope.orm
    .select({ id: ruleSets.id, places: ruleSets.places })
    .from(ruleSets)
    .where(own(scope, ruleSets, eq(ruleSets.id, id)));
  const found = row && { ...row, rules: rulesOf(row.places) };
  if (found) cache.set(key, found);
  return found;
}

export const ruleSetById = async (scope: SchoolScope, id: string): Promise<RuleSet> =>
  inOwnSchool(await findRuleSet(scope, id));

/** Makes a new rule set if what students are asked has changed. */
export async function publishRules(scope: SchoolScope, editable: EditablePlace[]): Promise<void> {
  const places = editable
    .map(({ id, name, rules }) => ({
      id,
      name,
      rules: rules
        .filter(({ active }) => active)
        .map(({ id, value, text }) => ({ id, value, text })),
    }))
    .filter(({ rules }) => rules.length > 0);
  if (isDeepStrictEqual(places, (await ruleSetById(scope, scope.school.ruleSetId)).places)) return;
  const id = randomUUID();
  await scope.orm
    .insert(ruleSets)
    .values({ schoolId: scope.school.id, id, places, createdAt: scope.now });
  await updateSchool(scope, {
    ruleSetId: id,
    revision: randomUUID(),
    ruledSpans: updateRuledSpans(scope.ruledSpans, places.length > 0, scope.today),
  });
}
