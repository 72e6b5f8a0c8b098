import * as z from 'zod';
import { RULE_VALUES } from '@/domain/rules';
import { LANGUAGES } from '@/domain/starterRules';
import { byId, created, nothing, retryId, type Call } from '../call';
import { id, line } from '../fields';
import { LIMITS } from '../limits';
import { askedRule } from '../shapes';

const placeName = line(LIMITS.placeName);
const ruleFields = z.object({
  placeId: id,
  value: z.enum(RULE_VALUES),
  text: line(LIMITS.ruleText),
});

const editablePlace = z.object({
  id: z.string(),
  name: z.string(),
  rules: z.array(askedRule.extend({ active: z.boolean() })),
});
export type EditablePlace = z.infer<typeof editablePlace>;

export const ruleCalls = {
  listRules: {
    method: 'GET',
    path: '/rules',
    access: 'staff',
    summary: 'Every place and rule in order, switched on or off',
    answer: z.object({ places: z.array(editablePlace) }),
  },
  addPlace: {
    method: 'POST',
    path: '/places',
    access: 'admin',
    summary: 'Add a place',
    body: z.object({ id: retryId, name: placeName }),
    answer: created,
  },
  renamePlace: {
    method: 'PATCH',
    path: '/places/:id',
    access: 'admin',
    summary: 'Rename a place',
    params: byId,
    body: z.object({ name: placeName }),
    answer: nothing,
  },
  deletePlace: {
    method: 'DELETE',
    path: '/places/:id',
    access: 'admin',
    summary: 'Delete a place that has no rules',
    params: byId,
    answer: nothing,
  },
  orderPlaces: {
    method: 'PUT',
    path: '/places/order',
    access: 'admin',
    summary: 'Put places in this order; any not named go after them',
    body: z.object({ ids: z.array(id).min(1).max(LIMITS.places) }),
    answer: nothing,
  },
  addRule: {
    method: 'POST',
    path: '/rules',
    access: 'admin',
    summary: 'Add a rule',
    body: ruleFields.extend({ id: retryId }),
    answer: created,
  },
  changeRule: {
    method: 'PATCH',
    path: '/rules/:id',
    access: 'admin',
    summary: 'Edit a rule, or switch it on or off',
    params: byId,
    body: ruleFields.extend({ active: z.boolean() }).partial(),
    answer: nothing,
  },
  deleteRule: {
    method: 'DELETE',
    path: '/rules/:id',
    access: 'admin',
    summary: 'Delete a rule. History keeps its text',
    params: byId,
    answer: nothing,
  },
  orderRules: {
    method: 'PUT',
    path: '/rules/order',
    access: 'admin',
    summary: 'Put rules in this order within their places; any not named go after them',
    body: z.object({ ids: z.array(id).min(1).max(LIMITS.rules) }),
    answer: nothing,
  },
  addStarterRules: {
    method: 'POST',
    path: '/rules/starter',
    access: 'admin',
    summary: 'Add the starter set, if the school has no rules',
    body: z.object({ language: z.enum(LANGUAGES) }),
    answer: nothing,
  },
} as const satisfies Record<string, Call>;
