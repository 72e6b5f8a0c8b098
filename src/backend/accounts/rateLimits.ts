import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Orm } from '../db/engine';
import { attempts } from '../db/schema';
import { acrossSchools } from '../db/transactions';
import { Refusal } from '../refusal';
import { fingerprint } from '../secrets';
import type { Services } from '../services';

/** The per-address ceilings leave room for 1,000 students behind one router, typos included. */
export const RATE_LIMITS = {
  passwordByAccount: { most: 10, minutes: 15 },
  resetCodeByAccount: { most: 10, minutes: 15 },
  schoolCodeByAccount: { most: 10, minutes: 15 },
  secretByAddress: { most: 5000, minutes: 15 },
  schoolCodeByAddress: { most: 5000, minutes: 60 },
  signUpByAddress: { most: 10_000, minutes: 60 },
  schoolsByAccount: { most: 10, minutes: 1440 },
  messagesByAccount: { most: 600, minutes: 60 },
} as const;

/** A limit and whom it counts. */
export type Meter = readonly [limit: keyof typeof RATE_LIMITS, subject: string];

const keyOf = (meter: Meter): string => fingerprint(meter.join(':'));

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
export function networkOf(forwarded: string): string {
  // Some proxies add the client's port.
  const address = forwarded.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}

// One row a statement, so that two requests can never wait on each other's rows.
async function giveBack({ engine }: Services, meters: Meter[]): Promise<void> {
  for (const meter of meters) {
    await acrossSchools(engine, (orm) =>
      orm
        .update(attempts)
        .set({ count: sql`${attempts.count} - 1` })
        .where(and(eq(attempts.key, keyOf(meter)), gt(attempts.count, 0))),
    );
  }
}

async function take({ engine, clock }: Services, meter: Meter): Promise<boolean> {
  const { most, minutes } = RATE_LIMITS[meter[0]];
  const now = clock();
  const expired = sql`${attempts.windowEndsAt} <= ${now.toISOString()}`;
  const taken = await acrossSchools(engine, (orm) =>
    orm
      .insert(attempts)
      .values({
        key: keyOf(meter),
        count: 1,
        windowEndsAt: new Date(now.getTime() + minutes * 60_000),
      })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${expired} then 1 else ${attempts.count} + 1 end`,
          windowEndsAt: sql`case when ${expired} then excluded.window_ends_at else ${attempts.windowEndsAt} end`,
        },
        setWhere: sql`${expired} or ${attempts.count} < ${most}`,
      })
      .returning({ count: attempts.count }),
  );
  return taken.length > 0;
}

/** Counts one use on each meter, or refuses and counts none. */
export async function spend(services: Services, meters: Meter[]): Promise<void> {
  for (const [index, meter] of meters.entries()) {
    if (await take(services, meter)) continue;
    await giveBack(services, meters.slice(0, index));
    const { minutes } = RATE_LIMITS[meter[0]];
    throw new Refusal('too_many_attempts', {
      message: `Too many attempts. Try again within ${minutes} minutes.`,
      limit: minutes,
    });
  }
}

/**
 * Runs a guess, which gives undefined when wrong. It is counted first, so that guesses sent together
 * cannot pass the limit, and given back unless it was wrong.
 */
export async function limitGuess<T>(
  services: Services,
  meters: Meter[],
  guess: () => Promise<T | undefined>,
): Promise<T | undefined> {
  await spend(services, meters);
  let wrong = false;
  try {
    const found = await guess();
    wrong = found === undefined;
    return found;
  } finally {
    if (!wrong) await giveBack(services, meters);
  }
}

export async function clearGuesses(orm: Orm, email: string): Promise<void> {
  const keys = [keyOf(['passwordByAccount', email]), keyOf(['resetCodeByAccount', email])];
  await orm.delete(attempts).where(inArray(attempts.key, keys));
}
