import { useEffect, useRef } from 'react';
import { useMe } from '@/frontend/hooks/useMe';
import { useSchoolToday } from '@/frontend/hooks/useSchoolToday';
import { callQuery, pagedQuery, queryClient, refreshCalls } from './queries';
import { stageOf } from './stage';

const onlyIfAbsent = { staleTime: Infinity };

function stockUpForOffline(): void {
  void queryClient.prefetchQuery({ ...callQuery('growth', { query: {} }), ...onlyIfAbsent });
  void queryClient.prefetchInfiniteQuery({
    ...pagedQuery('rankings', { query: { level: 'class' } }),
    ...onlyIfAbsent,
  });
  for (const name of ['listRewards', 'listExchanges', 'listPoints'] as const)
    void queryClient.prefetchInfiniteQuery({ ...pagedQuery(name, { query: {} }), ...onlyIfAbsent });
}

/** Loads everything again at the school's midnight, and gives a student's tabs a first saved copy. */
export function KeepFresh(): null {
  const isStudent = stageOf(useMe()) === 'student';
  const date = useSchoolToday();
  const loadedOn = useRef(date);

  useEffect(() => {
    if (loadedOn.current !== date) void refreshCalls();
    loadedOn.current = date;
  }, [date]);

  useEffect(() => {
    if (isStudent) stockUpForOffline();
  }, [isStudent]);

  return null;
}
