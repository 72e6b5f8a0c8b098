import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/frontend/components/calls/Loaded';
import { OfflineBanner } from '@/frontend/components/common/Banner';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { useOnline } from '@/frontend/hooks/useOnline';
import { useStudentDay } from '@/frontend/hooks/useStudentDay';
import { useGo } from '@/frontend/navigation/routes';
import { Screen } from '@/frontend/navigation/Screen';
import { LateBonus } from './components/LateBonus';
import { LatestMessage } from './components/LatestMessage';
import { NotificationHint } from './components/NotificationHint';
import { RefusalNotices } from './components/RefusalNotices';
import { StudentFigures } from './components/StudentFigures';
import { TodayHero } from './components/TodayHero';
import { WaitingPoints } from './components/WaitingPoints';
import { WeekStrip } from './components/WeekStrip';

export function StudentHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const online = useOnline();
  const read = useStudentDay();
  const day = read.data;
  return (
    <Screen title={t('navigation.title.Home')} onRefresh={read.refresh}>
      {day ? <TodayHero day={day} /> : <NotLoaded read={read} />}
      <RefusalNotices />
      {day && (
        <>
          <LateBonus weeks={day.unannouncedWeeks} />
          <WaitingPoints day={day} />
          {!online && (
            <OfflineBanner message={day.check.status === 'open' ? t('home.offline') : undefined} />
          )}
          <NotificationHint />
          <StudentFigures day={day} />
          <Section title={t('home.week.title')}>
            <WeekStrip week={day.week} />
          </Section>
        </>
      )}
      <LatestMessage />
      <RowGroup>
        <ListRow
          icon={Coins}
          title={t('navigation.title.Points')}
          onPress={() => go.navigate('Points')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('navigation.title.Calendar')}
          onPress={() => go.navigate('Calendar')}
        />
      </RowGroup>
    </Screen>
  );
}
