import * as z from 'zod';
import type { Access } from './access';
import { classNo, grade, id, inQuery } from './fields';

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` parts are filled from `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  answer: z.ZodType;
}

/** Sent with every answer, in milliseconds since 1970, so that the app can correct its clock. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const nothing = z.object({});
export const byId = z.object({ id });
export const byUserId = z.object({ userId: id });
export const created = z.object({ id: z.string() });

/** An id chosen by the client. Sending it again repeats nothing. */
export const retryId = id.optional();

export const paging = { cursor: z.string().max(200).optional() };
export const classFilter = {
  grade: inQuery(grade).optional(),
  classNo: inQuery(classNo).optional(),
};

export const listOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodOptional<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().optional() });
