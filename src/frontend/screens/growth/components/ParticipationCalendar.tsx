import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  datesIn,
  monthPeriod,
  toDayNumber,
  weekdayOf,
  type IsoMonth,
} from '@/domain/dates';
import type { DayView } from '@/domain/week';
import { NotLoaded } from '@/frontend/components/calls/Loaded';
import { MonthPager, useMonthPaging } from '@/frontend/components/charts/MonthPager';
import { Card } from '@/frontend/components/common/Card';
import { Section } from '@/frontend/components/common/Section';
import { Txt } from '@/frontend/components/common/Txt';
import { useCall } from '@/frontend/hooks/useCall';
import { useFormats } from '@/frontend/i18n/format';
import { gap } from '@/frontend/theme';
import { CalendarMark } from './CalendarMark';

const MARKED_STATES = ['checked', 'missed', 'today', 'closed'] as const;
// Seven columns must fit a narrow phone whatever the text size.
const MOST_TEXT_GROWTH = 1.4;

function MonthGrid({ month, days }: { month: IsoMonth; days: DayView[] }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const period = monthPeriod(month);
  const sinceSunday = (weekdayOf(toDayNumber(period.from)) + 1) % 7;
  const sunday = addDays(period.from, -sinceSunday);
  const states = new Map(days.map(({ date, state }) => [date, state]));
  const spoken = MARKED_STATES.flatMap((marked) => {
    const dates = days.filter(({ state }) => state === marked).map(({ date }) => formats.day(date));
    return dates.length > 0 ? `${t(`growth.calendar.${marked}`)}: ${dates.join(', ')}` : [];
  });

  return (
    <View
      accessible
      role="img"
      aria-label={[formats.month(month), ...spoken].join('. ')}
      style={styles.grid}
    >
      {datesIn({ from: sunday, through: addDays(sunday, 6) }).map((date) => (
        <View key={date} style={styles.cell}>
          <Txt size="small" color="inkSoft" maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
            {formats.weekday(date)}
          </Txt>
        </View>
      ))}
      {datesIn({ ...period, from: sunday }).map((date) => {
        const state = states.get(date) ?? 'upcoming';
        return (
          <View key={date} style={[styles.cell, styles.day]}>
            <View style={StyleSheet.absoluteFill}>
              <CalendarMark state={state} />
            </View>
            <Txt
              size={state === 'checked' || state === 'today' ? 'strong' : 'small'}
              color={state === 'checked' ? 'cream' : 'inkSoft'}
              maxFontSizeMultiplier={MOST_TEXT_GROWTH}
            >
              {date >= period.from && Number(date.slice(-2))}
            </Txt>
          </View>
        );
      })}
    </View>
  );
}

export function ParticipationCalendar({ studentId }: { studentId?: string }): ReactElement {
  const { t } = useTranslation();
  const paging = useMonthPaging();
  const read = useCall('growth', { query: { studentId, month: paging.pastMonth } });
  return (
    <Section title={t('growth.calendar.title')}>
      <Card>
        <MonthPager {...paging} />
        {read.failure && !read.data ? (
          <NotLoaded read={read} />
        ) : (
          <MonthGrid month={paging.month} days={read.data?.calendar ?? []} />
        )}
        <View aria-hidden style={styles.legend}>
          {MARKED_STATES.map((state) => (
            <View key={state} style={styles.entry}>
              <View style={styles.sample}>
                <CalendarMark state={state} />
              </View>
              <Txt size="small" color="inkSoft">
                {t(`growth.calendar.${state}`)}
              </Txt>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: gap.xs },
  // A seventh, rounded down so that the last column never wraps.
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  day: { height: 38 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: gap.row,
    rowGap: gap.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
  sample: { width: 16, height: 16 },
});
