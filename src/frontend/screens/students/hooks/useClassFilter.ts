import { useState } from 'react';
import { useMe } from '@/frontend/hooks/useMe';

/** A class, a whole grade, or the whole school when empty. */
export interface ClassChoice {
  grade?: number;
  classNo?: number;
}

/** Follows the teacher's homeroom until something else is chosen. */
export function useClassFilter(): [ClassChoice, (choice: ClassChoice) => void] {
  const { homeroom } = useMe();
  const [chosen, choose] = useState<ClassChoice>();
  return [chosen ?? homeroom ?? {}, choose];
}
