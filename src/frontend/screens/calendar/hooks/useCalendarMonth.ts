import { useMemo } from 'react';
import type { CalendarDay } from '@/contract/calls/calendar';
import { lengthInDays, monthOf, monthPeriod, type IsoMonth } from '@/domain/dates';
import { useCall, type Read } from '@/frontend/hooks/useCall';
import { daysOffIn, spanAround, type DaysOff } from '../daysOff';

export interface CalendarMonth {
  days: CalendarDay[];
  /** Also those of the months around it. */
  daysOff: DaysOff[];
  holidayDataMissing: boolean;
}

export function useCalendarMonth(month: IsoMonth): Read<CalendarMonth> {
  const read = useCall('calendar', { query: spanAround(month) }, { keepPrevious: true });
  const answer = read.data;
  const data = useMemo(() => {
    const days = answer?.items.filter(({ date }) => monthOf(date) === month);
    // The answer kept from the last quarter may not reach this month.
    if (!answer || days?.length !== lengthInDays(monthPeriod(month))) return undefined;
    return {
      days,
      daysOff: daysOffIn(answer.items),
      holidayDataMissing: answer.holidayDataMissing,
    };
  }, [answer, month]);
  return { ...read, data };
}
