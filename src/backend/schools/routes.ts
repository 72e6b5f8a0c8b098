import { profileOf } from '../accounts/profile';
import {
  callerOf,
  changingOwn,
  changingSchool,
  reading,
  type Handlers,
  type Visit,
} from '../http/handler';
import { depart } from '../people/departure';
import { pickClass } from '../people/seats';
import { setHomeroom } from '../people/staff';
import { assignCode, schoolWithCode } from './code';
import { joinSchool, registerSchool } from './joining';
import { previewSchoolYear, startSchoolYear } from './schoolYear';
import type { Me } from '@/contract/shapes';

const freshProfile = (visit: Visit): Promise<Me> => profileOf(visit.services, callerOf(visit));

export const schoolRoutes = {
  registerSchool: (visit, { body }) =>
    registerSchool(visit.services, callerOf(visit).accountId, body),
  findSchool: (visit, { body }) =>
    schoolWithCode(visit.services, { ...callerOf(visit), address: visit.address }, body.code),
  async joinSchool(visit, { body }) {
    const caller = callerOf(visit);
    const schoolId = await joinSchool(visit.services, caller, visit.address, body);
    return profileOf(visit.services, { ...caller, schoolId });
  },
  async leaveSchool(visit) {
    await changingSchool((scope) => depart(scope, [scope.member]))(visit, undefined);
    return freshProfile(visit);
  },
  async pickClass(visit, { body }) {
    await changingSchool(pickClass)(visit, body);
    return freshProfile(visit);
  },
  setHomeroom: changingOwn((scope, { body }) => setHomeroom(scope, body.homeroom)),
  replaceSchoolCode: changingSchool(async (scope) => ({ code: await assignCode(scope) })),
  previewSchoolYear: reading(previewSchoolYear),
  startSchoolYear: changingSchool(startSchoolYear),
} satisfies Partial<Handlers>;
