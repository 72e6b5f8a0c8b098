import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshCalls } from '@/frontend/application/queries';
import { Loaded } from '@/frontend/components/calls/Loaded';
import { PillSwitch } from '@/frontend/components/common/PillSwitch';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { ScrollBody } from '@/frontend/components/layout/ScrollPage';
import { useCall } from '@/frontend/hooks/useCall';
import { useGo, useParams } from '@/frontend/navigation/routes';
import { Screen, ScreenFrame } from '@/frontend/navigation/Screen';
import { GrowthViews } from '@/frontend/screens/growth/components/GrowthViews';
import { PointsList } from '@/frontend/screens/points/components/PointsList';
import { StudentOverview } from './components/StudentOverview';

const VIEWS = ['overview', 'growth', 'points'] as const;

function AccessDenied(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen title={t('navigation.title.StudentDetail')}>
      <NothingHere
        icon={Lock}
        title={t('students.detail.denied')}
        detail={t('students.detail.deniedDetail')}
        action={{
          label: t('students.detail.toList'),
          onPress: () => go.popTo('Tabs', { screen: 'Students' }),
        }}
      />
    </Screen>
  );
}

export function StudentDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { studentId } = useParams<'StudentDetail'>();
  const read = useCall('student', { params: { userId: studentId } });
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  if (read.failure?.code === 'forbidden' || read.failure?.code === 'invalid')
    return <AccessDenied />;

  const options = VIEWS.map((value) => ({ value, label: t(`students.detail.${value}`) }));
  return (
    <ScreenFrame
      title={read.data?.nickname ?? t('navigation.title.StudentDetail')}
      pinned={
        read.data && (
          <PillSwitch
            label={t('students.detail.views')}
            options={options}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      {view === 'points' ? (
        <PointsList studentId={studentId} />
      ) : (
        <ScrollBody key={view} onRefresh={() => refreshCalls(['student', 'growth'])}>
          {view === 'growth' ? (
            <GrowthViews studentId={studentId} />
          ) : (
            <Loaded read={read}>{(student) => <StudentOverview student={student} />}</Loaded>
          )}
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
