import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@/contract/limits';
import { lengthInDays, type Period } from '@/domain/dates';
import { Button } from '@/frontend/components/common/Button';
import { IconButton } from '@/frontend/components/common/IconButton';
import { Txt } from '@/frontend/components/common/Txt';
import { gap } from '@/frontend/theme';
import { overlaps, type DaysOff, type OwnEntry } from '../daysOff';
import { usePeriodText } from '../hooks/usePeriodText';

export interface CalendarChange {
  change: 'close' | 'reopen';
  period: Period;
  entry?: OwnEntry;
}

export const editOf = (run: DaysOff): CalendarChange => ({
  change: 'close',
  period: run,
  entry: run.entry,
});

interface PickedBarProps {
  picked: Period;
  daysOff: DaysOff[];
  onChoose: (change: CalendarChange) => void;
  onClear: () => void;
}

/** The picked dates, and what can be done with them. */
export function PickedBar({ picked, daysOff, onChoose, onClear }: PickedBarProps): ReactElement {
  const { t } = useTranslation();
  const periodText = usePeriodText();
  const length = lengthInDays(picked);
  const tooLong = length > LIMITS.calendarSpanDays;
  const ownRuns = daysOff.filter((run) => run.entry && overlaps(run, picked));
  const around = ownRuns.find((run) => run.from <= picked.from && picked.through <= run.through);
  const note = length === 1 ? t('calendar.pickLast') : t('common.days', { count: length });

  return (
    <>
      <View style={styles.line}>
        <View aria-live="polite" style={styles.words}>
          <Txt size="strong">{periodText(picked)}</Txt>
          <Txt size="small" color={tooLong ? 'danger' : 'inkSoft'}>
            {tooLong ? t('calendar.tooLong', { limit: LIMITS.calendarSpanDays }) : note}
          </Txt>
        </View>
        <IconButton icon={X} label={t('calendar.clear')} onPress={onClear} />
      </View>
      <View style={styles.actions}>
        {ownRuns.length > 0 && (
          <Button
            kind="outline"
            label={t('calendar.reopen')}
            disabled={tooLong}
            onPress={() => onChoose({ change: 'reopen', period: picked })}
            style={styles.action}
          />
        )}
        <Button
          label={
            around ? t('calendar.editWhole', { label: around.label ?? '' }) : t('calendar.close')
          }
          disabled={tooLong}
          onPress={() => onChoose(around ? editOf(around) : { change: 'close', period: picked })}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
