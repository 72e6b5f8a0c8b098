import { addDays, mondayOf } from '@/domain/dates';
import { localDate } from '@/domain/schoolTime';
import { inSchoolTransaction } from '../db/transactions';
import { settleSchool } from '../points/settlement';
import { schoolScope, updateSchool } from '../schools/scope';
import type { Services } from '../services';
import { eachSchool } from './eachSchool';

/** Once after each school's midnight: this week and last, and any weeks missed in downtime. */
export function settleSchools(services: Services): Promise<void> {
  const { engine, clock } = services;
  return eachSchool(services, async ({ id, timeZone, settledOn }) => {
    if (settledOn >= localDate(clock(), timeZone)) return;
    await inSchoolTransaction(engine, id, 'exclusive', async (orm) => {
      const scope = await schoolScope(orm, id, clock());
      await settleSchool(scope, { from: addDays(mondayOf(settledOn), -7), through: scope.today });
      await updateSchool(scope, { settledOn: scope.today });
    });
  });
}
