import type * as z from 'zod';
import { LIMITS } from '@/contract/limits';
import { invalid } from './refusal';

export interface ListSlice<Item> {
  items: Item[];
  next?: string;
}

/** One more than a page, to learn whether there is a next one. */
export const PAGE_PROBE = LIMITS.page + 1;

export interface Pager<Position> {
  /** The position that the previous page ended at. */
  after(cursor: string | undefined): Position | undefined;
  page<Row, Item>(
    rows: Row[],
    positionOf: (row: Row) => Position,
    present: (row: Row) => Item,
  ): ListSlice<Item>;
}

/** Cursors carry the name of their list, so one list's cursor is refused by another. */
export function pager<Position>(list: string, position: z.ZodType<Position>): Pager<Position> {
  const write = (at: Position): string =>
    Buffer.from(JSON.stringify([list, at])).toString('base64url');
  return {
    after(cursor) {
      if (cursor === undefined) return undefined;
      try {
        const at = position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())[1]);
        if (write(at) === cursor) return at;
      } catch {
        // Refused below.
      }
      throw invalid('cursor', 'malformed', 'Not a cursor of this list');
    },
    page(rows, positionOf, present) {
      const last = rows.length > LIMITS.page ? rows[LIMITS.page - 1] : undefined;
      return {
        items: rows.slice(0, LIMITS.page).map(present),
        next: last && write(positionOf(last)),
      };
    },
  };
}
