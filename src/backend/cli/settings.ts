import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import { OperatorError } from '../operatorError';

type Environment = Record<string, string | undefined>;

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function wholeNumber(least: number, most: number): z.ZodType<number, string> {
  const inRange = (text: string): boolean => /^\d+$/.test(text) && +text >= least && +text <= most;
  return z
    .string()
    .refine(inRange, `must be a whole number from ${least} to ${most}`)
    .transform(Number);
}

/** A /0 would believe everyone, and so let anyone dodge the limits on guessing. */
const isProxy = (entry: string): boolean =>
  PROXY_RANGES.includes(entry) ||
  isIP(entry) > 0 ||
  (isIP(entry.split('/')[0]!) > 0 && ipaddr.isValidCIDR(entry) && ipaddr.parseCIDR(entry)[1] > 0);

const addressSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z
    .string()
    .refine(
      (host) => isIP(host) > 0 || z.regexes.hostname.test(host),
      'must be an IP address or a host name, such as 127.0.0.1 or 0.0.0.0, with no port',
    )
    .default('127.0.0.1'),
});

const settingsSchema = addressSchema.extend({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .refine(
      // The host may be left out, for a Unix socket.
      (url) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@socket/')),
      'must look like postgres://user:password@host:5432/database, with any # / ? or @ in the password percent-encoded',
    )
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list === 'none' || list.split(/\s*,\s*/).every(isProxy),
      `must be "none", or a comma-separated list of addresses, ranges such as 10.0.0.0/8, and the words ${PROXY_RANGES.join(', ')}`,
    )
    .default('loopback'),
});

export interface Address {
  port: number;
  host: string;
}

export interface Settings extends Address {
  dataDir: string;
  databaseUrl?: string;
  poolSize: number;
  trustProxy: string | false;
}

/** Names every bad setting at once. Values are not repeated: one of them holds a password. */
function parse<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw new OperatorError(
    error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
  );
}

/** The process's variables, and those of the file that it does not set. */
export function loadEnvironment(file = '.env'): Environment {
  // Not process.loadEnvFile, which takes a byte-order mark for part of the first name.
  const text = existsSync(file) ? new TextDecoder().decode(readFileSync(file)) : '';
  const saved = Object.entries(parseEnv(text)).map(([name, value]) => [name.toUpperCase(), value]);
  return { ...Object.fromEntries(saved), ...process.env };
}

export function readAddress(environment: Environment): Address {
  const { PORT, HOST } = parse(addressSchema, environment);
  return { port: PORT, host: HOST };
}

export function readSettings(environment: Environment): Settings {
  const values = parse(settingsSchema, environment);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    poolSize: values.DATABASE_POOL_SIZE,
    trustProxy: values.TRUST_PROXY !== 'none' && values.TRUST_PROXY,
  };
}
