import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addMonths, monthOf, type IsoMonth } from '@/domain/dates';
import { useSchoolToday } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';
import { IconButton } from '../common/IconButton';
import { Txt } from '../common/Txt';

export interface MonthPaging {
  month: IsoMonth;
  /** Undefined for this month, which is the calls' default and the copy kept for offline use. */
  pastMonth: IsoMonth | undefined;
  turn: (months: number) => void;
}

export function useMonthPaging(): MonthPaging {
  const thisMonth = monthOf(useSchoolToday());
  const [pastMonth, setPastMonth] = useState<IsoMonth>();
  const month = pastMonth ?? thisMonth;
  const turn = (months: number): void => {
    const next = addMonths(month, months);
    setPastMonth(next < thisMonth ? next : undefined);
  };
  return { month, pastMonth, turn };
}

/** Steps through this month and the ones before it. */
export function MonthPager({ month, pastMonth, turn }: MonthPaging): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={styles.pager}>
      <IconButton icon={ChevronLeft} label={t('growth.previousMonth')} onPress={() => turn(-1)} />
      <Txt aria-live="polite" size="lead" center style={styles.month}>
        {formats.month(month)}
      </Txt>
      <IconButton
        icon={ChevronRight}
        label={t('growth.nextMonth')}
        disabled={!pastMonth}
        onPress={() => turn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
