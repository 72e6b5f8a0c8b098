import { issueResetCode } from '../accounts/resetCodes';
import { changingSchool, reading, type Handlers } from '../http/handler';
import { depart } from './departure';
import { staffByUserId, studentByUserId } from './members';
import { correctSeat, takeSeat } from './seats';
import { changeStaff, issueStaffResetCode, listStaff } from './staff';
import { listClasses, listStudents, studentDetail } from './students';

export const peopleRoutes = {
  listStaff: reading((scope, { query }) => listStaff(scope, query.cursor)),
  changeStaff: changingSchool((scope, { params, body }) => changeStaff(scope, params.userId, body)),
  removeStaff: changingSchool(async (scope, { params }) =>
    depart(scope, [await staffByUserId(scope, params.userId)]),
  ),
  issueStaffResetCode: changingSchool((scope, { params }) =>
    issueStaffResetCode(scope, params.userId),
  ),
  listClasses: reading(listClasses),
  listStudents: reading((scope, { query }) => listStudents(scope, query)),
  student: reading((scope, { params }) => studentDetail(scope, params.userId)),
  changeSeat: changingSchool(async (scope, { params, body }) =>
    (body.mistake ? correctSeat : takeSeat)(
      scope,
      await studentByUserId(scope, params.userId),
      body,
    ),
  ),
  markStudentLeft: changingSchool(async (scope, { params }) =>
    depart(scope, [await studentByUserId(scope, params.userId)]),
  ),
  issueStudentResetCode: changingSchool(async (scope, { params }) => {
    await studentByUserId(scope, params.userId);
    return issueResetCode(scope.orm, params.userId, scope.now);
  }),
} satisfies Partial<Handlers>;
