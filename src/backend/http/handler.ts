import type { CallAnswer, CallName, Calls, ValidInput } from '@/contract';
import { permits, type Access } from '@/contract/access';
import { callerKind, type Caller } from '../accounts/sessions';
import { inSchoolTransaction } from '../db/transactions';
import { Refusal } from '../refusal';
import { memberScope, type MemberScope } from '../schools/scope';
import type { Services } from '../services';

export interface Visit {
  services: Services;
  access: Access;
  /** Null on calls that anyone may make. */
  caller: Caller | null;
  address: string;
}

/** An operation with nothing to say returns nothing, which is sent as `{}`. */
type Outcome<Name extends CallName> = keyof Calls[Name]['answer']['shape'] extends never
  ? void
  : CallAnswer<Name>;

export type Handlers = {
  [Name in CallName]: (visit: Visit, input: ValidInput<Name>) => Promise<Outcome<Name>>;
};

export function callerOf({ caller }: Visit): Caller {
  if (!caller) throw new Refusal('unauthenticated');
  return caller;
}

type Operation<Input, Answer> = (scope: MemberScope, input: Input) => Promise<Answer>;
type Handler<Input, Answer> = (visit: Visit, input: Input) => Promise<Answer>;

/** One transaction in the caller's school. */
const inSchool =
  (lock: 'snapshot' | 'own' | 'exclusive') =>
  <Input, Answer>(operation: Operation<Input, Answer>): Handler<Input, Answer> =>
  (visit, input) => {
    const { accountId, schoolId, accountKind } = callerOf(visit);
    const { engine, clock } = visit.services;
    if (!schoolId) throw new Refusal('forbidden');
    return inSchoolTransaction(
      engine,
      schoolId,
      lock === 'own' ? { accountId } : lock,
      async (orm) => {
        const scope = await memberScope(orm, schoolId, accountId, clock());
        // Asked again under the lock: the role may have changed while this request waited for it.
        if (!scope || !permits(visit.access, callerKind(accountKind, scope.member)))
          throw new Refusal('forbidden');
        return operation(scope, input);
      },
    );
  };

export const reading = inSchool('snapshot');
export const changingOwn = inSchool('own');
export const changingSchool = inSchool('exclusive');
