import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayView } from '@/domain/week';
import { Txt } from '@/frontend/components/common/Txt';
import { useClosingName } from '@/frontend/hooks/useClosingName';
import { useFormats } from '@/frontend/i18n/format';
import { corner, gap, palette } from '@/frontend/theme';

const MARKS: Partial<Record<DayView['state'], [icon: LucideIcon, color: string]>> = {
  checked: [Check, palette.cream],
  today: [Pencil, palette.brand],
  missed: [Minus, palette.inkSoft],
  closed: [Sun, palette.brand],
};

export function WeekDay({ day }: { day: DayView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const closingName = useClosingName()(day);
  const [Mark, color] = MARKS[day.state] ?? [];
  const state = t(`home.week.day.${day.state}`);
  const spoken = [format.dayLong(day.date), state, closingName].filter(Boolean).join(', ');
  return (
    <View accessible role="img" aria-label={spoken} style={styles.day}>
      {/* Five days share the width, so they grow less than other text. */}
      <Txt size="smallStrong" maxFontSizeMultiplier={1.4}>
        {format.weekday(day.date)}
      </Txt>
      <View style={[styles.disc, styles[day.state]]}>
        {Mark && <Mark size={22} strokeWidth={2.75} color={color} />}
      </View>
      <Txt size="small" color="inkSoft" center maxFontSizeMultiplier={1.2}>
        {state}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: gap.xs },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.clear,
  },
  checked: { backgroundColor: palette.kept },
  today: { backgroundColor: palette.field, borderColor: palette.brand },
  upcoming: { borderColor: palette.outline, borderStyle: 'dashed' },
  missed: { backgroundColor: palette.hairline },
  closed: { backgroundColor: palette.goldWash },
  notJoined: { backgroundColor: palette.hairline, transform: [{ scale: 0.35 }] },
});
