import type { Connection, Engine, Orm } from './engine';
import { SCHOOL_ROLE, SCHOOL_SETTING } from './schema/tenancy';

/**
 * What a school transaction holds from its first statement to its last:
 * - `snapshot`: nothing; it reads one consistent state and cannot write.
 * - `shared`: keeps school-wide changes out.
 * - an account: the same, and that account's other writes too. Students write under this.
 * - `exclusive`: keeps every other writer of the school out. Staff write under this.
 *
 * Locks are taken before anything is read, so no operation can act on a stale read.
 */
export type SchoolLock = 'snapshot' | 'shared' | 'exclusive' | { accountId: string };

// Separate key spaces. A transaction takes its locks in this order, which rules out deadlock.
const ACCOUNT_LOCKS = 1;
const SCHOOL_LOCKS = 2;
const MEMBER_LOCKS = 3;

/** Ids go into these scripts as text, so that set-up takes one round trip. */
function literal(id: string): string {
  if (!/^[0-9a-f-]{36}$/.test(id)) throw new Error('Expected a UUID');
  return `'${id}'`;
}

const lockKey = (space: number, id: string): string => `${space}, hashtext(${literal(id)})`;

function enterSchool(schoolId: string, lock: SchoolLock): string {
  const steps = [
    `set local role ${SCHOOL_ROLE}`,
    `set local ${SCHOOL_SETTING} = ${literal(schoolId)}`,
  ];
  if (lock === 'snapshot') return steps.join(';');
  const mode = lock === 'exclusive' ? '' : '_shared';
  steps.push(`select pg_advisory_xact_lock${mode}(${lockKey(SCHOOL_LOCKS, schoolId)})`);
  if (typeof lock === 'object') {
    steps.push(`select pg_advisory_xact_lock(${lockKey(MEMBER_LOCKS, lock.accountId)})`);
  }
  return steps.join(';');
}

export const BEGIN_WRITE = 'begin isolation level read committed';
export const BEGIN_SNAPSHOT = 'begin isolation level repeatable read read only';

export function transact<T>(
  engine: Engine,
  begin: string,
  work: (connection: Connection) => Promise<T>,
): Promise<T> {
  return engine.withConnection(async (connection) => {
    try {
      await connection.script(begin);
      const result = await work(connection);
      await connection.script('commit');
      return result;
    } catch (error) {
      await connection.script('rollback');
      throw error;
    }
  });
}

/** Runs under row-level security: only this school's rows exist. */
export function inSchoolTransaction<T>(
  engine: Engine,
  schoolId: string,
  lock: SchoolLock,
  work: (orm: Orm) => Promise<T>,
): Promise<T> {
  const begin = lock === 'snapshot' ? BEGIN_SNAPSHOT : BEGIN_WRITE;
  return transact(engine, `${begin};${enterSchool(schoolId, lock)}`, ({ orm }) => work(orm));
}

/** Outside row-level security. Only for accounts, code look-up, limits and the jobs' own lists. */
export const acrossSchools = <T>(engine: Engine, work: (orm: Orm) => PromiseLike<T>): Promise<T> =>
  engine.withConnection(async ({ orm }) => work(orm));

export interface OwnerTransaction {
  /** Outside row-level security, except during `visit`. */
  orm: Orm;
  /** Runs part of this transaction inside one school. */
  visit<T>(
    schoolId: string,
    lock: Exclude<SchoolLock, 'snapshot'>,
    work: () => Promise<T>,
  ): Promise<T>;
}

/** For changes that span a school and the tables outside it. Locks the account, if one is named. */
export function inOwnerTransaction<T>(
  engine: Engine,
  accountId: string | null,
  work: (transaction: OwnerTransaction) => Promise<T>,
): Promise<T> {
  const lock = accountId
    ? `;select pg_advisory_xact_lock(${lockKey(ACCOUNT_LOCKS, accountId)})`
    : '';
  return transact(engine, BEGIN_WRITE + lock, ({ orm, script }) =>
    work({
      orm,
      async visit(schoolId, schoolLock, visitor) {
        await script(enterSchool(schoolId, schoolLock));
        const result = await visitor();
        await script('set local role none');
        return result;
      },
    }),
  );
}
