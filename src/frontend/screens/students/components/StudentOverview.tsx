import Armchair from 'lucide-react-native/icons/armchair';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallAnswer } from '@/contract';
import { localDate } from '@/domain/schoolTime';
import { FigureRow, FigureTile } from '@/frontend/components/common/FigureTile';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { useSchoolTimeZone } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';
import { WeekStrip } from '@/frontend/screens/home/components/WeekStrip';
import { MarkLeftSheet } from './MarkLeftSheet';
import { ResetCodeSheet } from './ResetCodeSheet';
import { SeatSheet } from './SeatSheet';
import { TodayTag, useSeatText } from './StudentRow';

export function StudentOverview({ student }: { student: CallAnswer<'student'> }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const timeZone = useSchoolTimeZone();
  const [sheet, setSheet] = useState<'seat' | 'reset' | 'left'>();
  const onClose = (): void => setSheet(undefined);
  const consentDate =
    student.consentConfirmedAt &&
    formats.dayWithYear(localDate(new Date(student.consentConfirmedAt), timeZone));

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Armchair}
          title={useSeatText(student)}
          trailing={<TodayTag today={student.today} />}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('students.detail.consent')}
          detail={
            consentDate
              ? t('students.detail.consentOn', { date: consentDate })
              : t('students.detail.noConsent')
          }
        />
      </RowGroup>
      <FigureRow>
        <FigureTile value={formats.points(student.points)} label={t('students.detail.balance')} />
        <FigureTile
          value={t('common.days', { count: student.streak })}
          label={t('students.detail.streak')}
        />
      </FigureRow>
      <Section title={t('students.detail.week')}>
        <WeekStrip week={student.week} />
      </Section>
      <Section title={t('students.detail.manage')}>
        <RowGroup>
          <ListRow
            icon={Armchair}
            title={t('students.seat.title')}
            onPress={() => setSheet('seat')}
          />
          <ListRow
            icon={KeyRound}
            title={t('students.reset.title')}
            onPress={() => setSheet('reset')}
          />
          <ListRow
            danger
            icon={LogOut}
            title={t('students.left.title')}
            onPress={() => setSheet('left')}
          />
        </RowGroup>
      </Section>
      {sheet === 'seat' && <SeatSheet student={student} onClose={onClose} />}
      {sheet === 'reset' && <ResetCodeSheet person={student} onClose={onClose} />}
      {sheet === 'left' && <MarkLeftSheet student={student} onClose={onClose} />}
    </>
  );
}
