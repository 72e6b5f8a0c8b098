import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  addMonths,
  monthOf,
  spanCovers,
  type IsoDate,
  type IsoMonth,
  type Period,
} from '@/domain/dates';
import { NotLoaded } from '@/frontend/components/calls/Loaded';
import { Button } from '@/frontend/components/common/Button';
import { cardSurface } from '@/frontend/components/common/Card';
import { IconButton } from '@/frontend/components/common/IconButton';
import { Txt } from '@/frontend/components/common/Txt';
import { useSidePadding } from '@/frontend/components/layout/pageSpace';
import type { Read } from '@/frontend/hooks/useCall';
import { useSchoolToday } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';
import { frame, gap } from '@/frontend/theme';
import type { CalendarMonth } from '../hooks/useCalendarMonth';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';

interface MonthCardProps {
  month: IsoMonth;
  read: Read<CalendarMonth>;
  picked?: Period;
  onMonth: (month: IsoMonth) => void;
  onDay?: (date: IsoDate) => void;
}

export function MonthCard({ month, read, picked, onMonth, onDay }: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useSchoolToday();
  const room = useWindowDimensions().width - 2 * useSidePadding();
  // On the narrowest phones the card reaches into the page's sides, to keep each day 44 wide.
  const spare = (room - 7 * frame.target) / 2;
  const sides = {
    marginHorizontal: Math.min(spare, 0),
    paddingHorizontal: Math.max(0, Math.min(spare, gap.sm)),
  };
  const days = read.data?.days;

  return (
    <View style={[cardSurface, styles.card, sides]}>
      <View style={styles.heading}>
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previous')}
          onPress={() => onMonth(addMonths(month, -1))}
        />
        <View aria-live="polite" style={styles.title}>
          <Txt heading={2} size="lead" center>
            {formats.month(month)}
          </Txt>
          <Txt size="small" color="inkSoft" center>
            {days &&
              t('calendar.schoolDays', { count: days.filter((day) => day.schoolDay).length })}
          </Txt>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.next')}
          onPress={() => onMonth(addMonths(month, 1))}
        />
      </View>
      {days ? (
        <MonthGrid
          month={month}
          drawDay={(dayOfMonth) => {
            const day = days[dayOfMonth - 1]!;
            return (
              <DayCell
                day={day}
                today={day.date === today}
                picked={!!picked && spanCovers(picked, day.date)}
                onPress={onDay && (() => onDay(day.date))}
              />
            );
          }}
        />
      ) : (
        <NotLoaded read={read} />
      )}
      {month !== monthOf(today) && (
        <Button
          compact
          kind="quiet"
          label={t('calendar.thisMonth')}
          onPress={() => onMonth(monthOf(today))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: gap.sm },
  heading: { flexDirection: 'row', alignItems: 'center', paddingVertical: gap.xs },
  title: { flex: 1 },
});
