import * as z from 'zod';
import { byUserId, classFilter, listOf, nothing, paging, type Call } from '../call';
import { classNo, flagged, grade, line, seatNumber } from '../fields';
import { instant, schoolClass, user, weekView } from '../shapes';

/** The e-mail is given to admins only, so that they can tell who is asking to join. */
const staffMember = user.extend({ email: z.string().nullable(), homeroom: schoolClass.nullable() });
const student = user.extend({ today: z.enum(['open', 'done', 'closed']) });
const issuedCode = z.object({ code: z.string(), email: z.string(), expiresAt: instant });

export type StaffMember = z.infer<typeof staffMember>;
export type Student = z.infer<typeof student>;

export const peopleCalls = {
  listStaff: {
    method: 'GET',
    path: '/staff',
    access: 'staff',
    summary: 'Teachers and admins. Admins also see pending teachers, first',
    query: z.object(paging),
    answer: listOf(staffMember),
  },
  changeStaff: {
    method: 'PATCH',
    path: '/staff/:userId',
    access: 'admin',
    summary: 'Approve a teacher or change a role',
    params: byUserId,
    body: z
      .object({
        status: z.literal('active').optional(),
        role: z.enum(['teacher', 'admin']).optional(),
      })
      .refine(
        (change) => change.status ?? change.role,
        flagged('required', 'Give a status or a role'),
      ),
    answer: staffMember,
  },
  removeStaff: {
    method: 'DELETE',
    path: '/staff/:userId',
    access: 'admin',
    summary: 'Decline or remove a teacher',
    params: byUserId,
    answer: nothing,
  },
  issueStaffResetCode: {
    method: 'POST',
    path: '/staff/:userId/reset-code',
    access: 'admin',
    summary: 'Issue a reset code to an approved teacher who is not an admin',
    params: byUserId,
    answer: issuedCode,
  },
  listClasses: {
    method: 'GET',
    path: '/classes',
    access: 'staff',
    summary: 'The classes that have students',
    answer: listOf(schoolClass.extend({ students: z.number() })),
  },
  listStudents: {
    method: 'GET',
    path: '/students',
    access: 'staff',
    summary: 'Students in seat order',
    query: z.object({
      ...classFilter,
      /** Part of a nickname, a number, or a seat such as 3-2-15. */
      search: line(40, 0).optional(),
      only: z.literal('unchecked').optional(),
      ...paging,
    }),
    answer: listOf(student),
  },
  student: {
    method: 'GET',
    path: '/students/:userId',
    access: 'staff',
    summary: 'One student',
    params: byUserId,
    answer: student.extend({ week: weekView, consentConfirmedAt: instant.nullable() }),
  },
  changeSeat: {
    method: 'PUT',
    path: '/students/:userId/seat',
    access: 'staff',
    summary: 'Change a seat. If the old one was a mistake, its checks move too',
    params: byUserId,
    body: z.object({ grade, classNo, number: seatNumber, mistake: z.boolean() }),
    answer: nothing,
  },
  markStudentLeft: {
    method: 'DELETE',
    path: '/students/:userId',
    access: 'staff',
    summary: 'Mark a student as left',
    params: byUserId,
    answer: nothing,
  },
  issueStudentResetCode: {
    method: 'POST',
    path: '/students/:userId/reset-code',
    access: 'staff',
    summary: 'Issue a reset code to a student',
    params: byUserId,
    answer: issuedCode,
  },
} as const satisfies Record<string, Call>;
