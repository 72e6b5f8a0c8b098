import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf, monthPeriod, type Period } from '@/domain/dates';
import { StaleNotice } from '@/frontend/components/calls/Loaded';
import { Banner } from '@/frontend/components/common/Banner';
import { useSnack } from '@/frontend/components/common/Snack';
import { Txt } from '@/frontend/components/common/Txt';
import { useMe } from '@/frontend/hooks/useMe';
import { useSchoolToday } from '@/frontend/hooks/useSchoolToday';
import { Screen } from '@/frontend/navigation/Screen';
import { CloseDaysSheet } from './components/CloseDaysSheet';
import { DaysOffList } from './components/DaysOffList';
import { MonthCard } from './components/MonthCard';
import { editOf, PickedBar, type CalendarChange } from './components/PickedBar';
import { ReopenSheet } from './components/ReopenSheet';
import { afterTap, overlaps } from './daysOff';
import { useCalendarMonth } from './hooks/useCalendarMonth';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const admin = useMe().role === 'admin';
  const [month, setMonth] = useState(monthOf(useSchoolToday()));
  const [picked, setPicked] = useState<Period>();
  const [sheet, setSheet] = useState<CalendarChange>();
  const read = useCalendarMonth(month);
  const daysOff = read.data?.daysOff ?? [];

  const onClose = (): void => setSheet(undefined);
  const onSaved = (): void => {
    snack(t(sheet?.change === 'reopen' ? 'calendar.reopened' : 'common.saved'));
    setPicked(undefined);
    onClose();
  };

  return (
    <Screen
      title={t('navigation.title.Calendar')}
      onRefresh={read.refresh}
      footer={
        admin &&
        picked && (
          <PickedBar
            picked={picked}
            daysOff={daysOff}
            onChoose={setSheet}
            onClear={() => setPicked(undefined)}
          />
        )
      }
    >
      <StaleNotice read={read} />
      {admin && read.data?.holidayDataMissing && (
        <Banner
          title={t('calendar.holidaysMissing.title')}
          message={t('calendar.holidaysMissing.detail')}
        />
      )}
      {admin && <Txt color="inkSoft">{t('calendar.pickFirst')}</Txt>}
      <MonthCard
        month={month}
        read={read}
        picked={admin ? picked : undefined}
        onMonth={setMonth}
        onDay={admin ? (date) => setPicked(afterTap(picked, date)) : undefined}
      />
      {read.data && (
        <DaysOffList
          runs={daysOff.filter((run) => overlaps(run, monthPeriod(month)))}
          onEdit={admin ? (run) => setSheet(editOf(run)) : undefined}
        />
      )}
      {admin && sheet?.change === 'close' && (
        <CloseDaysSheet
          period={sheet.period}
          entry={sheet.entry}
          onSaved={onSaved}
          onReopen={() => setSheet({ ...sheet, change: 'reopen' })}
          onClose={onClose}
        />
      )}
      {admin && sheet?.change === 'reopen' && (
        <ReopenSheet period={sheet.period} onSaved={onSaved} onClose={onClose} />
      )}
    </Screen>
  );
}
