import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/frontend/components/common/Hero';
import { useMe } from '@/frontend/hooks/useMe';
import { useStudentDay } from '@/frontend/hooks/useStudentDay';
import { useFormats } from '@/frontend/i18n/format';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { WaitingPoints } from '../home/components/WaitingPoints';
import { PointsList } from './components/PointsList';

export function PointsScreen(): ReactElement {
  const { t } = useTranslation();
  const balance = useFormats().points(useMe().points);
  const day = useStudentDay().data;
  return (
    <ScreenFrame title={t('navigation.title.Points')}>
      <PointsList
        header={
          <>
            <Hero overline={t('points.balance')} title={balance} />
            {day && <WaitingPoints day={day} />}
          </>
        }
      />
    </ScreenFrame>
  );
}
