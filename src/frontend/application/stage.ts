import type { Me } from '@/contract/shapes';

/** Which set of screens a signed-in person gets. */
export type Stage = 'unjoined' | 'pending' | 'classless' | 'student' | 'staff';

export function stageOf({ status, role, classNo }: Me): Stage {
  if (status !== 'active') return status;
  if (role !== 'student') return 'staff';
  return classNo === null ? 'classless' : 'student';
}
