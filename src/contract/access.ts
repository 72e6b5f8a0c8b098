/** Where a caller stands. Every caller is exactly one of these. */
export type CallerKind =
  'nobody' | 'unjoinedStudent' | 'unjoinedTeacher' | 'pending' | 'student' | 'teacher' | 'admin';

const member = ['student', 'teacher', 'admin'] as const;
const unjoined = ['unjoinedStudent', 'unjoinedTeacher'] as const;

/** Who may make a call. Each call names one of these. */
export const ACCESS = {
  anyone: ['nobody', ...unjoined, 'pending', ...member],
  signedIn: [...unjoined, 'pending', ...member],
  unjoined,
  unjoinedTeacher: ['unjoinedTeacher'],
  joined: ['pending', ...member],
  member,
  student: ['student'],
  staff: ['teacher', 'admin'],
  admin: ['admin'],
} as const satisfies Record<string, readonly CallerKind[]>;

export type Access = keyof typeof ACCESS;

export const permits = (access: Access, caller: CallerKind): boolean =>
  (ACCESS[access] as readonly CallerKind[]).includes(caller);
