import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DaysGridView, {
  type GridDay,
} from 'react-native-calendar-picker/CalendarPicker/DaysGridView';
import { datesIn, type IsoMonth } from '@/domain/dates';
import { Txt } from '@/frontend/components/common/Txt';
import { useFormats } from '@/frontend/i18n/format';
import { gap } from '@/frontend/theme';

type DrawDay = (dayOfMonth: number) => ReactElement;

// The picker's own days are 31 points wide, have no role or label, and answer with the device's
// local noon. No prop changes that, so this keeps its grid and replaces the method that draws a day.
class OwnDaysGrid extends DaysGridView<{ drawDay: DrawDay }> {
  override renderDayInCurrentMonth(day: number): GridDay {
    const component = (
      <View key={day} style={styles.dayWrapper}>
        {this.props.drawDay(day)}
      </View>
    );
    return { day, month: this.props.month, component };
  }
}

const SUNDAY_FIRST = datesIn({ from: '2023-01-01', through: '2023-01-07' });

export function MonthGrid({ month, drawDay }: { month: IsoMonth; drawDay: DrawDay }): ReactElement {
  const formats = useFormats();
  return (
    <View>
      <View aria-hidden style={styles.weekRow}>
        {SUNDAY_FIRST.map((date) => (
          <Txt
            key={date}
            size="smallStrong"
            color="inkSoft"
            center
            maxFontSizeMultiplier={1.5}
            style={styles.weekday}
          >
            {formats.weekday(date)}
          </Txt>
        ))}
      </View>
      <OwnDaysGrid
        key={month}
        year={Number(month.slice(0, 4))}
        month={Number(month.slice(5)) - 1}
        styles={styles}
        drawDay={drawDay}
      />
    </View>
  );
}

const column = `${100 / 7}%` as const;

// The library looks `weekRow` and `dayWrapper` up by name.
const styles = StyleSheet.create({
  weekRow: { flexDirection: 'row' },
  dayWrapper: { width: column },
  weekday: { width: column, paddingVertical: gap.sm },
});
