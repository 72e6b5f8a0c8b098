import type { EditablePlace } from '@/contract/calls/rules';

export type EditableRule = EditablePlace['rules'][number];

/** The changes that show on screen before the server has answered. */
export type QuickEdit =
  | { kind: 'switch'; id: string; active: boolean }
  | { kind: 'orderRules' | 'orderPlaces'; ids: string[] };

interface Identified {
  id: string;
}

const idsOf = (items: readonly Identified[]): string[] => items.map(({ id }) => id);

export function idsAfterMove(items: readonly Identified[], from: number, to: number): string[] {
  const ids = idsOf(items);
  ids.splice(to, 0, ...ids.splice(from, 1));
  return ids;
}

/** As on the server: the named items come first, and the others keep their order. */
function inOrder<Item extends Identified>(items: Item[], ids: string[]): Item[] {
  const rank = ({ id }: Item): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...items].sort((a, b) => rank(a) - rank(b));
}

export function withEdit(places: EditablePlace[], edit: QuickEdit): EditablePlace[] {
  if (edit.kind === 'orderPlaces') return inOrder(places, edit.ids);
  return places.map((place) => ({
    ...place,
    rules:
      edit.kind === 'switch'
        ? place.rules.map((rule) => (rule.id === edit.id ? { ...rule, active: edit.active } : rule))
        : inOrder(place.rules, edit.ids),
  }));
}
