import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import { calls, type CallAnswer, type CallInput, type CallName } from '@/contract';
import { SERVER_TIME_HEADER } from '@/contract/call';
import { failureSchema } from '@/contract/failures';
import { urlOf, type CallParts } from '@/contract/request';
import { apiAddress } from './apiAddress';
import type { CallFailure, Outcome } from './failure';
import { noteServerTime } from './serverClock';

const TIMEOUT_MS = 10_000;

/** As `CallInput`, but a choice of calls takes the input of any one of them. */
export type InputOf<Name extends CallName> = Name extends CallName ? CallInput<Name> : never;

export interface Credentials {
  token(): string | undefined;
  /** Hears of each refusal, with the token that the request carried. */
  onRefusal(failure: CallFailure, token: string | undefined): void;
}

const client = axios.create({
  baseURL: apiAddress,
  timeout: TIMEOUT_MS,
  validateStatus: null,
});

let credentials: Credentials | undefined;

export function provideCredentials(provided: Credentials): void {
  credentials = provided;
}

export function replaceAdapter(adapter: AxiosAdapter): void {
  client.defaults.adapter = adapter;
}

function outcomeOf<Answer>(
  { status, data, headers }: AxiosResponse,
  sentAtMs: number,
): Outcome<Answer> {
  const serverTime = Number(headers[SERVER_TIME_HEADER]);
  if (serverTime) noteServerTime(serverTime, sentAtMs);
  if (serverTime && status < 300) return { ok: true, answer: data };
  const refusal = failureSchema.safeParse(data);
  if (refusal.success) {
    const { code, field, problem, limit } = refusal.data;
    return { ok: false, failure: { code, field, problem, limit } };
  }
  // A proxy or a Wi-Fi sign-in page answered. That neither accepts nor refuses anything.
  return {
    ok: false,
    failure: { code: serverTime || status >= 500 ? 'unavailable' : 'unreachable' },
  };
}

const noAnswer = (): Outcome<never> => ({ ok: false, failure: { code: 'unreachable' } });

/** Makes one call of the contract. It never rejects: a failure is a value. */
export async function request<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
  token: string | undefined = credentials?.token(),
): Promise<Outcome<CallAnswer<Name>>> {
  const parts = input as CallParts;
  const sentAtMs = Date.now();
  const outcome = await client
    .request({
      method: calls[name].method,
      url: urlOf(calls[name], parts),
      data: parts.body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // Otherwise axios labels a POST with no body as a form.
        'Content-Type': parts.body !== undefined && 'application/json',
      },
    })
    .then((response) => outcomeOf<CallAnswer<Name>>(response, sentAtMs), noAnswer);

  onlineManager.setOnline(outcome.ok || outcome.failure.code !== 'unreachable');
  if (!outcome.ok) credentials?.onRefusal(outcome.failure, token);
  return outcome;
}
