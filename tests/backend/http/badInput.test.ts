import { expect, test } from 'vitest';
import { permits } from '@/contract/access';
import { FAILURES, failureSchema } from '@/contract/failures';
import { LIMITS } from '@/contract/limits';
import { backendForFile, times } from '../support/harness';
import {
  furnishedSchool,
  routesOf,
  sampleInput,
  send,
  spareToken,
  variantOf,
  withoutCommits,
  type Input,
  type Schema,
} from '../support/routes';

const backend = await backendForFile();
const rehearsal = await backendForFile({ engine: withoutCommits(backend.engine) });
const routes = await routesOf(backend.app);
const school = await furnishedSchool(backend, 'Ours');
const callers = [
  ['admin', school.admin],
  ['student', school.student],
  ['unjoinedStudent', await backend.signUp('student')],
  ['unjoinedTeacher', await backend.signUp('teacher')],
] as const;

const ODD_VALUES = [
  ...[undefined, null, true, {}, [], [null], ['a', 'b'], { a: { b: 1 } }],
  ...[0, -1, 1.5, 2 ** 31, 1e300],
  ...['', ' ', 'a\0b', '\ud800', '😀😀', `'"%_\\{}`, 'x'.repeat(3000), 'constructor'],
  ...[
    '0000-00-00',
    '2027-02-30',
    '2000-01-01',
    '2099-12-31',
    '9999-12-31',
    '2099-12',
    '00000000-0000-0000-0000-000000000000',
  ],
];

const typeOf = (value: unknown) =>
  Array.isArray(value) ? 'array' : typeof value === 'number' ? 'integer' : typeof value;

interface Variation {
  value: unknown;
  what: string;
  /** Whether the schema rules it out for certain. */
  illegal: boolean;
}

/** The valid value with one part of it replaced, in every way. */
function* variations(given: Schema, valid: unknown, at: string): Generator<Variation> {
  const { type, properties = {}, items, maximum, minimum, maxLength, maxItems } = variantOf(given);
  const inBody = at.startsWith('.body');
  if (inBody || at.split('.').length > 2) {
    for (const value of ODD_VALUES) {
      const illegal =
        value === 'a\0b' ||
        (inBody && value != null && type !== undefined && typeOf(value) !== type);
      yield { value, what: `${at} = ${JSON.stringify(value)?.slice(0, 40)}`, illegal };
    }
    const pastLimits = [
      maximum !== undefined && maximum + 1,
      minimum !== undefined && minimum - 1,
      maxLength !== undefined && '가'.repeat(maxLength + 1),
      maxItems !== undefined && times(maxItems + 1, () => (valid as unknown[])[0]),
    ];
    for (const value of pastLimits)
      if (value !== false) yield { value, what: `${at} past its limit`, illegal: true };
    for (const value of [maximum, maxLength && '😀'.repeat(maxLength)])
      if (value) yield { value, what: `${at} at its limit`, illegal: false };
  }
  if (items)
    for (const inner of variations(items, (valid as unknown[])[0], `${at}[0]`))
      yield { ...inner, value: [inner.value] };
  for (const [key, schema] of Object.entries(properties)) {
    const fields = valid as Record<string, unknown>;
    for (const inner of variations(schema, fields[key], `${at}.${key}`))
      yield { ...inner, value: { ...fields, [key]: inner.value } };
  }
}

const serverFor = ({ access }: (typeof routes)[number]) =>
  (access === 'anyone' ? backend : rehearsal).app;
const tokenFor = ({ access }: (typeof routes)[number]) =>
  spareToken(backend, callers.find(([kind]) => permits(access, kind))![1]);

test.each(routes)('$name refuses bad input clearly, and never fails on it', async (route) => {
  const token = await tokenFor(route);
  const { input } = sampleInput(route, school);
  for (const { value, what, illegal } of [
    { value: input, what: 'valid input', illegal: false },
    ...variations(route.input, input, ''),
  ]) {
    const response = await send(serverFor(route), route, value as Input, token);
    expect(response.statusCode, what).toBeLessThan(500);
    if (illegal) expect([400, 413], what).toContain(response.statusCode);
    if (response.statusCode === 200) continue;
    expect(FAILURES[failureSchema.parse(response.json()).code][0], what).toBe(response.statusCode);
    // Guessing limits would hide the variations that follow.
    if (response.statusCode === 429) await backend.query('delete from attempts');
  }
});

test.each(routes.filter(({ input }) => input.properties?.body))(
  '$name refuses a broken or oversized body',
  async (route) => {
    const authorization = `Bearer ${await tokenFor(route)}`;
    const { path } = sampleInput(route, school).input;
    const url = route.path.replace(/\{(\w+)\}/g, (_, name: string) => String(path[name]));
    for (const [type, payload, code] of [
      ['application/json', '{"name": ', 'invalid'],
      ['application/json', '', 'invalid'],
      ['application/json', '{"__proto__": {"role": "admin"}}', 'invalid'],
      ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`, 'invalid'],
      ['application/json', Buffer.from([0x22, 0xff, 0xfe, 0x22]), 'invalid'],
      ['application/x-www-form-urlencoded', 'name=Gym', 'invalid'],
      ['text/plain', '{}', 'invalid'],
      ['application/json', JSON.stringify({ name: 'x'.repeat(LIMITS.bodyBytes) }), 'too_large'],
    ] as const) {
      const response = await serverFor(route).inject({
        method: route.method,
        url,
        payload,
        headers: { authorization, 'content-type': type },
      });
      expect(
        [response.statusCode, response.json().code],
        `${type} ${payload.slice(0, 20)}`,
      ).toEqual([FAILURES[code][0], code]);
    }
  },
);
