import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { startSession } from '@/backend/accounts/sessions';
import type { Engine } from '@/backend/db/engine';
import { acrossSchools } from '@/backend/db/transactions';
import type { Access } from '@/contract/access';
import {
  addReward,
  doCheck,
  MON,
  PASSWORD,
  praise,
  request,
  type Harness,
  type Person,
} from './harness';

export interface Schema {
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

interface Operation {
  operationId: string;
  'x-access': Access;
  parameters?: { in: 'path' | 'query'; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export type ApiRoute = Awaited<ReturnType<typeof routesOf>>[number];
export type Input = Record<'path' | 'query', Record<string, unknown>> & { body?: unknown };

/** Every route of the server's own OpenAPI document, each with one schema for all its input. */
export async function routesOf(app: FastifyInstance) {
  const { paths } = (await app.inject('/openapi.json')).json<{
    paths: Record<string, Record<string, Operation>>;
  }>();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => {
      const parameters = (place: string): Schema => {
        const found = operation.parameters?.filter((parameter) => parameter.in === place) ?? [];
        return {
          type: 'object',
          properties: Object.fromEntries(found.map(({ name, schema }) => [name, schema])),
          required: found.filter(({ required }) => required).map(({ name }) => name),
        };
      };
      const body = operation.requestBody?.content['application/json']?.schema;
      const properties = {
        path: parameters('path'),
        query: parameters('query'),
        ...(body && { body }),
      };
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase() as 'GET',
        path,
        access: operation['x-access'],
        input: { type: 'object', properties, required: Object.keys(properties) } as Schema,
      };
    }),
  );
}

/** A school with one of everything that a route can name. */
export async function furnishedSchool(backend: Harness, name: string) {
  const school = await backend.newSchool({ name });
  const { admin } = school;
  const student = await school.addStudent({ grade: 1, classNo: 1, number: 1 });
  const teacher = await school.addTeacher();
  await doCheck(student);
  const rewards = await addReward(admin, 10);
  const ids: Record<string, string> = {
    rewards,
    students: student.id,
    staff: teacher.id,
    places: (await admin.call('listRules')).places[0]!.id,
    rules: school.ruleIds[0]!,
    exchanges: (await request(student, rewards)).id,
    inbox: (await praise(admin, [student])).id,
  };
  return { ...school, name, student, teacher, ids };
}

export type FurnishedSchool = Awaited<ReturnType<typeof furnishedSchool>>;

const NAMED_BY: Record<string, string> = {
  studentId: 'students',
  userIds: 'students',
  placeId: 'places',
  rewardId: 'rewards',
};
export const variantOf = (schema: Schema) => (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;

/** Valid input for a route, made from its schema. `named` lists the ids in it that refer to something. */
export function sampleInput(route: ApiRoute, school: FurnishedSchool) {
  const named: string[] = [];
  const texts: Record<string, string> = {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    current: PASSWORD,
    month: '2027-03',
    timeZone: 'Asia/Seoul',
    code: route.path.startsWith('/auth') ? '12345678' : school.code,
  };

  function sample(given: Schema, field: string, required: boolean): unknown {
    const schema = variantOf(given);
    if (schema.const !== undefined || schema.enum) return schema.const ?? schema.enum![0];
    if (schema.items) return [sample(schema.items, field, true)];
    if (schema.type === 'object') {
      const fields = Object.entries(schema.properties ?? {}).filter(([key]) => key !== 'cursor');
      return Object.fromEntries(
        fields.map(([key, inner]) => [
          key,
          sample(inner, key, schema.required?.includes(key) ?? false),
        ]),
      );
    }
    if (schema.type === 'boolean') return true;
    if (schema.type === 'integer' || schema.type === 'number') return schema.minimum ?? 1;
    if (schema.format === 'date') return MON;
    if (schema.format !== 'uuid') return texts[field] ?? 'Sample';
    // These ids are the client's own, for safe retries.
    if (field === 'id' && (!required || route.path === '/checkins')) return randomUUID();
    named.push(school.ids[NAMED_BY[field] ?? route.path.split('/')[1]!] ?? randomUUID());
    return named.at(-1);
  }

  return { input: sample(route.input, '', true) as Input, named };
}

export function send(
  app: FastifyInstance,
  route: ApiRoute,
  { path, query, body }: Input,
  token?: string,
) {
  // A lone surrogate cannot be percent-encoded, so it goes as the bytes that a careless client would send.
  const encode = (value: unknown) =>
    String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((item) => `${name}=${encode(item)}`),
  );
  return app.inject({
    method: route.method,
    url: `${route.path.replace(/\{(\w+)\}/g, (_, name: string) => encode(path[name]))}?${pairs.join('&')}`,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    payload: body === undefined ? undefined : JSON.stringify(body),
  });
}

/** A session of its own, which a call may end. */
export const spareToken = ({ engine, now }: Harness, person: Person) =>
  acrossSchools(engine, (orm) => startSession(orm, person.id, now()));

/** The same database with every transaction rolled back, so that each route meets the same school. */
export const withoutCommits = (engine: Engine): Engine => ({
  ...engine,
  withConnection: (work) =>
    engine.withConnection((connection) =>
      work({
        ...connection,
        script: (text) => connection.script(text === 'commit' ? 'rollback' : text),
      }),
    ),
});
