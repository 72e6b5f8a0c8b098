import { useCallback } from 'react';
import { useGo } from '@/frontend/navigation/routes';

export function useOpenStudent(): (studentId: string) => void {
  const go = useGo();
  return useCallback((studentId) => go.navigate('StudentDetail', { studentId }), [go]);
}
