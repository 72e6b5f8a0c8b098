import { createContext, useContext } from 'react';
import type { Me } from '@/contract/shapes';

export const MeContext = createContext<Me | null>(null);

/** The signed-in user, kept current. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe is only for screens that need a signed-in user.');
  return me;
}
