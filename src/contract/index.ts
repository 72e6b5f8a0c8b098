import type * as z from 'zod';
import { accountCalls } from './calls/accounts';
import { calendarCalls } from './calls/calendar';
import { checkCalls } from './calls/checks';
import { figureCalls } from './calls/figures';
import { messageCalls } from './calls/messages';
import { peopleCalls } from './calls/people';
import { ruleCalls } from './calls/rules';
import { schoolCalls } from './calls/schools';
import { storeCalls } from './calls/store';

/** Every call of the API. Server validation, client types and OpenAPI all come from here. */
export const calls = {
  ...accountCalls,
  ...schoolCalls,
  ...peopleCalls,
  ...ruleCalls,
  ...checkCalls,
  ...calendarCalls,
  ...figureCalls,
  ...storeCalls,
  ...messageCalls,
};

export type Calls = typeof calls;
export type CallName = keyof Calls;

type PartOf<Name extends CallName> = keyof Calls[Name] & ('params' | 'query' | 'body');

/** What a client sends: the `params`, `query` and `body` that the call has. */
export type CallInput<Name extends CallName> = {
  [Part in PartOf<Name>]: z.input<Calls[Name][Part]>;
};

/** The same after validation, as the server sees it. */
export type ValidInput<Name extends CallName> = {
  [Part in PartOf<Name>]: z.output<Calls[Name][Part]>;
};

export type CallAnswer<Name extends CallName> = z.output<Calls[Name]['answer']>;
