import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '@/contract/limits';
import { rulesOf } from '@/domain/rules';
import {
  backendForFile,
  inTurn,
  refusal,
  refused,
  switchRule,
  type Person,
} from '../support/harness';

const backend = await backendForFile();

const layout = async (admin: Person) =>
  (await admin.call('listRules')).places.map(({ name, rules }) => [
    name,
    ...rules.map(({ id }) => id),
  ]);

test('every change to what students are asked makes a new rule set, and no other does', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const [a, b, c] = school.ruleIds as [string, string, string];
  const place = { params: { id: (await admin.call('listRules')).places[0]!.id } };
  const change = (id: string, body: object) => admin.call('changeRule', { params: { id }, body });
  const makesNewSet = async (edit: () => Promise<unknown>) => {
    const before = await student.call('today');
    await edit();
    return (await student.call('today')).ruleSet !== before.ruleSet;
  };
  for (const edit of [
    () => change(a, { text: 'Reworded' }),
    () => change(a, { value: 'S' }),
    () => switchRule(admin, b, false),
    () => admin.call('orderRules', { body: { ids: [c, a] } }),
    () => admin.call('renamePlace', { ...place, body: { name: 'Gym' } }),
    () => school.addRules('M', 'Hallway'),
    () => admin.call('deleteRule', { params: { id: c } }),
  ])
    expect(await makesNewSet(edit), String(edit)).toBe(true);
  for (const edit of [
    () => change(a, { text: ' Reworded ' }),
    () => change(a, {}),
    () => change(b, { text: 'Still switched off' }),
    () => admin.call('addPlace', { body: { name: 'Empty' } }),
  ])
    expect(await makesNewSet(edit), String(edit)).toBe(false);
});

test('places and rules keep the order they are given, and a moved rule goes last', async () => {
  const { admin, ruleIds, addRules } = await backend.newSchool();
  const [a, b, c] = ruleIds as [string, string, string];
  const [d] = await addRules('M', 'Hallway');
  const hallway = (await admin.call('listRules')).places[1]!.id;
  await admin.call('orderRules', { body: { ids: [c] } });
  await admin.call('orderPlaces', { body: { ids: [hallway] } });
  expect(await layout(admin)).toEqual([
    ['Hallway', d],
    ['Classroom', c, a, b],
  ]);
  await admin.call('changeRule', { params: { id: c }, body: { placeId: hallway } });
  expect(await layout(admin)).toEqual([
    ['Hallway', d, c],
    ['Classroom', a, b],
  ]);
});

test('a place can be deleted only once it is empty, and what is deleted cannot be edited', async () => {
  const { admin, ruleIds } = await backend.newSchool({ rules: 'M' });
  const [rule, placeId] = [ruleIds[0]!, (await admin.call('listRules')).places[0]!.id];
  expect(await refused(admin.call('deletePlace', { params: { id: placeId } }))).toBe(
    '409 place_not_empty',
  );
  await admin.call('deleteRule', { params: { id: rule } });
  await admin.call('deletePlace', { params: { id: placeId } });
  expect(await layout(admin)).toEqual([]);
  expect(await refused(switchRule(admin, rule, true))).toBe('404 not_found');
  expect(
    await refused(admin.call('addRule', { body: { placeId, value: 'M', text: 'Late' } })),
  ).toBe('404 not_found');
});

test('a retry with the same id adds nothing twice', async () => {
  const { admin } = await backend.newSchool({ rules: '' });
  const [placeId, id] = [randomUUID(), randomUUID()];
  await inTurn(2, async () => {
    await admin.call('addPlace', { body: { id: placeId, name: 'Gym' } });
    await admin.call('addRule', { body: { id, placeId, value: 'S', text: 'Stretch' } });
  });
  expect(await layout(admin)).toEqual([['Gym', id]]);
});

test('the starter set is added once, worded for the level', async () => {
  const starterOf = async (level: 'elem' | 'high') => {
    const { admin } = await backend.newSchool({ rules: '', level });
    await inTurn(2, () => admin.call('addStarterRules', { body: { language: 'ko' } }));
    return rulesOf((await admin.call('today')).places).map(({ text }) => text);
  };
  const young = await starterOf('elem');
  expect(young).toHaveLength(12);
  expect(await starterOf('high')).not.toContain(young[0]);
});

test('a school cannot pass its limit of places', async () => {
  const { admin } = await backend.newSchool({ rules: '' });
  const add = (index: number) => admin.call('addPlace', { body: { name: `Place ${index}` } });
  await inTurn(LIMITS.places, add);
  expect(await refusal(add(0))).toMatchObject({ code: 'limit_reached', limit: LIMITS.places });
  expect(await layout(admin)).toHaveLength(LIMITS.places);
});
