import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEKLY_BONUS } from '@/domain/points';
import type { DayView, WeekView } from '@/domain/week';
import { Card } from '@/frontend/components/common/Card';
import { Txt } from '@/frontend/components/common/Txt';
import { useClosingName } from '@/frontend/hooks/useClosingName';
import { useFormats } from '@/frontend/i18n/format';
import { gap, palette } from '@/frontend/theme';
import { WeekDay } from './WeekDay';

function ClosedDayNames({ days }: { days: DayView[] }): ReactElement[] {
  const format = useFormats();
  const nameOf = useClosingName();
  const weekdaysByName = new Map<string, string[]>();
  for (const day of days) {
    const name = nameOf(day);
    if (name)
      weekdaysByName.set(name, [...(weekdaysByName.get(name) ?? []), format.weekday(day.date)]);
  }
  return [...weekdaysByName].map(([name, weekdays]) => (
    <Txt key={name} size="small" color="inkSoft" center>
      {`${weekdays.join(', ')} · ${name}`}
    </Txt>
  ));
}

/** Monday to Friday, and one sentence on where the weekly bonus stands. */
export function WeekStrip({ week }: { week: WeekView }): ReactElement {
  const { t } = useTranslation();
  const bonus = useFormats().pointsChange(WEEKLY_BONUS);
  const sentence =
    week.bonus === 'withinReach'
      ? t('home.week.withinReach', { count: week.daysToGo, bonus })
      : t(`home.week.${week.bonus}`, { bonus });
  return (
    <Card>
      <View style={styles.days}>
        {week.days.map((day) => (
          <WeekDay key={day.date} day={day} />
        ))}
      </View>
      <ClosedDayNames days={week.days} />
      <View style={styles.sentence}>
        <Gift aria-hidden size={20} color={palette.brand} />
        <Txt size="strong" style={styles.words}>
          {sentence}
        </Txt>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  sentence: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    paddingTop: gap.row,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  words: { flexShrink: 1 },
});
