import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from '@/contract/calls/calendar';
import { Tap } from '@/frontend/components/common/Tap';
import { tones } from '@/frontend/components/common/tones';
import { Txt } from '@/frontend/components/common/Txt';
import { useClosingName } from '@/frontend/hooks/useClosingName';
import { useFormats } from '@/frontend/i18n/format';
import { corner, frame, gap, palette } from '@/frontend/theme';
import { closureLooks } from './closureLooks';

interface DayCellProps {
  day: CalendarDay;
  today: boolean;
  picked: boolean;
  /** Absent for those who may only read. */
  onPress?: () => void;
}

export function DayCell({ day, today, picked, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useClosingName();
  const kind = day.reason === 'publicHoliday' ? day.reason : day.entry?.kind;
  const look = kind && closureLooks[kind];
  const tone = look && tones[look.tone];
  const label = [
    formats.dayLong(day.date),
    today && t('common.today'),
    day.schoolDay ? t('calendar.schoolDay') : nameOf(day),
  ]
    .filter(Boolean)
    .join(', ');

  const face = (
    <View
      style={[
        styles.face,
        tone && { backgroundColor: tone.wash },
        today && styles.today,
        picked && styles.picked,
      ]}
    >
      <Txt
        size={day.schoolDay ? 'strong' : 'small'}
        color={picked ? 'cream' : day.schoolDay ? 'ink' : 'inkSoft'}
      >
        {Number(day.date.slice(8))}
      </Txt>
      {look && tone && (
        <look.icon aria-hidden size={14} color={palette[picked ? 'cream' : tone.ink]} />
      )}
    </View>
  );

  return onPress ? (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={picked}
      onPress={onPress}
      style={styles.cell}
    >
      {face}
    </Tap>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: frame.control + gap.xs, padding: 2 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: 2,
    borderColor: palette.clear,
  },
  today: { borderColor: palette.brand },
  picked: { backgroundColor: palette.brand },
});
