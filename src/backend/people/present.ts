import type { SchoolClass, User } from '@/contract/shapes';
import { streaksOf } from '@/domain/attendance';
import type { SchoolScope } from '../schools/scope';
import { currentSeat, standingOf, type Member } from './members';

/** A seat as the API gives it, with null for what is unset. */
export const presentSeat = (
  seat?: { grade: number; classNo: number; number: number } | null,
): Pick<User, 'grade' | 'classNo' | 'number'> => ({
  grade: seat?.grade ?? null,
  classNo: seat?.classNo || null,
  number: seat?.number || null,
});

export const presentUser = (scope: SchoolScope, member: Member, nickname: string): User => ({
  id: member.accountId ?? member.id,
  role: member.role,
  status: member.status === 'left' ? 'unjoined' : member.status,
  schoolId: member.schoolId,
  nickname,
  ...presentSeat(currentSeat(member)),
  points: member.points,
  streak: streaksOf(standingOf(scope, member)).current,
});

export const homeroomOf = ({
  homeroomGrade: grade,
  homeroomClassNo: classNo,
}: Member): SchoolClass | null => (grade && classNo ? { grade, classNo } : null);
