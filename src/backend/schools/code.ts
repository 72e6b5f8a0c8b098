import { eq, sql } from 'drizzle-orm';
import { SCHOOL_CODE_DIGITS } from '@/contract/fields';
import { limitGuess, networkOf } from '../accounts/rateLimits';
import { violates } from '../db/errors';
import { schools } from '../db/schema';
import { acrossSchools } from '../db/transactions';
import { Refusal } from '../refusal';
import { drawDigits } from '../secrets';
import type { Services } from '../services';
import { updateSchool, type School, type SchoolScope } from './scope';

const MOST_DRAWS = 50;

/** Gives the school a new code, drawing again while the code is in use. */
export async function assignCode(scope: SchoolScope): Promise<string> {
  for (let draw = 0; draw < MOST_DRAWS; draw += 1) {
    const code = drawDigits(SCHOOL_CODE_DIGITS);
    if (code === scope.school.code) continue;
    await scope.orm.execute(sql`savepoint draw`);
    try {
      await updateSchool(scope, { code });
      return code;
    } catch (error) {
      if (!violates(error, 'schools_code_unique')) throw error;
      await scope.orm.execute(sql`rollback to savepoint draw`);
    }
  }
  throw new Refusal('unavailable');
}

export const unknownCode = (): Refusal => new Refusal('school_not_found', { field: 'code' });

/** The one look-up across schools that a user can cause. */
export async function schoolWithCode(
  services: Services,
  guesser: { accountId: string; address: string },
  code: string,
): Promise<Pick<School, 'id' | 'name' | 'level' | 'region'>> {
  const school = await limitGuess(
    services,
    [
      ['schoolCodeByAccount', guesser.accountId],
      ['schoolCodeByAddress', networkOf(guesser.address)],
    ],
    async () => {
      const [found] = await acrossSchools(services.engine, (orm) =>
        orm
          .select({
            id: schools.id,
            name: schools.name,
            level: schools.level,
            region: schools.region,
          })
          .from(schools)
          .where(eq(schools.code, code)),
      );
      return found;
    },
  );
  if (!school) throw unknownCode();
  return school;
}
