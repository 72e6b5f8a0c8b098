import { useMemo } from 'react';
import { checkQueue } from '@/frontend/application/checkQueue';
import { refreshCalls } from '@/frontend/application/queries';
import { describeStudentDay, type StudentDay } from '@/frontend/application/studentDay';
import { useCall, type Read } from './useCall';
import { useMe } from './useMe';
import { useSchoolToday } from './useSchoolToday';
import { useDatedRecords } from './useStored';

/** Today for the signed-in student. It needs no connection once it has loaded on this device. */
export function useStudentDay(): Read<StudentDay> {
  const read = useCall('today', {});
  const date = useSchoolToday();
  const queue = useDatedRecords(checkQueue, useMe().id);
  const known = read.data;
  const data = useMemo(() => known && describeStudentDay(known, date, queue), [known, date, queue]);
  return { ...read, data, refresh: () => refreshCalls() };
}
