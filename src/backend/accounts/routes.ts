import type { CallAnswer } from '@/contract';
import { callerOf, type Handlers } from '../http/handler';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { changePassword, signIn } from './credentials';
import { deleteAccount } from './deletion';
import { profileOf, rename } from './profile';
import { resetPassword } from './resetCodes';
import { endSession, findCaller, setPushToken } from './sessions';
import { signUp } from './signUp';

async function sessionFor(services: Services, token: string): Promise<CallAnswer<'signIn'>> {
  const caller = await findCaller(services, token);
  if (!caller) throw new Refusal('unauthenticated');
  return { token, user: await profileOf(services, caller) };
}

export const accountRoutes = {
  async health({ services }) {
    await services.engine.withConnection(({ script }) => script('select 1'));
    return { status: 'ok', demo: services.demo };
  },
  signUp: async ({ services, address }, { body }) =>
    sessionFor(services, await signUp(services, address, body)),
  signIn: async ({ services, address }, { body }) =>
    sessionFor(services, await signIn(services, { ...body, address })),
  resetPassword: async ({ services, address }, { body }) =>
    sessionFor(services, await resetPassword(services, address, body)),
  signOut: (visit) => endSession(visit.services, callerOf(visit)),
  me: (visit) => profileOf(visit.services, callerOf(visit)),
  async rename(visit, { body }) {
    await rename(visit.services, callerOf(visit).accountId, body.nickname);
    return profileOf(visit.services, callerOf(visit));
  },
  changePassword: (visit, { body }) =>
    changePassword(visit.services, callerOf(visit), visit.address, body),
  setPushToken: (visit, { body }) => setPushToken(visit.services, callerOf(visit), body.token),
  deleteAccount: (visit, { body }) =>
    deleteAccount(visit.services, callerOf(visit), visit.address, body.password),
} satisfies Partial<Handlers>;
