import { places, rules } from '../db/schema';
import { changingSchool, reading, type Handlers } from '../http/handler';
import {
  addPlace,
  addRule,
  addStarterRules,
  changeRule,
  deletePlace,
  deleteRule,
  listPlaces,
  putInOrder,
  renamePlace,
} from './editing';
import { publishRules } from './ruleSets';

/** Every edit ends by publishing what students are now asked. */
const editing: typeof changingSchool = (edit) =>
  changingSchool(async (scope, input) => {
    const answer = await edit(scope, input);
    await publishRules(scope, await listPlaces(scope));
    return answer;
  });

export const ruleRoutes = {
  listRules: reading(async (scope) => ({ places: await listPlaces(scope) })),
  addPlace: editing((scope, { body }) => addPlace(scope, body)),
  renamePlace: editing((scope, { params, body }) => renamePlace(scope, params.id, body.name)),
  deletePlace: editing((scope, { params }) => deletePlace(scope, params.id)),
  orderPlaces: editing((scope, { body }) => putInOrder(scope, places, body.ids)),
  addRule: editing((scope, { body }) => addRule(scope, body)),
  changeRule: editing((scope, { params, body }) => changeRule(scope, params.id, body)),
  deleteRule: editing((scope, { params }) => deleteRule(scope, params.id)),
  orderRules: editing((scope, { body }) => putInOrder(scope, rules, body.ids)),
  addStarterRules: editing((scope, { body }) => addStarterRules(scope, body.language)),
} satisfies Partial<Handlers>;
