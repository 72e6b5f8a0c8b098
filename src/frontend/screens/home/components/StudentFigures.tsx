import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentDay } from '@/frontend/application/studentDay';
import { FigureRow, FigureTile } from '@/frontend/components/common/FigureTile';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { useGo } from '@/frontend/navigation/routes';

export function StudentFigures({ day: { week, streak } }: { day: StudentDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const go = useGo();
  const { points } = useMe();
  const checked = week.days.filter(({ state }) => state === 'checked').length;
  const possible = week.days.filter(
    ({ state }) => state !== 'closed' && state !== 'notJoined',
  ).length;
  return (
    <FigureRow>
      <FigureTile
        value={format.points(points)}
        label={t('points.balance')}
        onPress={() => go.navigate('Points')}
      />
      <FigureTile value={t('common.days', { count: streak })} label={t('home.streak')} />
      <FigureTile
        value={possible > 0 ? `${checked} / ${possible}` : '–'}
        label={t('home.week.title')}
      />
    </FigureRow>
  );
}
