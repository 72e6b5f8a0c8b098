import Pencil from 'lucide-react-native/icons/pencil';
import Presentation from 'lucide-react-native/icons/presentation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionRow } from '@/frontend/components/common/AttentionRow';
import { FigureRow, FigureTile } from '@/frontend/components/common/FigureTile';
import { IconButton } from '@/frontend/components/common/IconButton';
import { ListRow } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { HomeroomSheet } from '@/frontend/screens/settings/components/HomeroomSheet';
import type { Dashboard } from '../Dashboard';
import { Unchecked } from './Unchecked';

export function HomeroomToday({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { homeroom } = useMe();
  const [choosing, setChoosing] = useState(false);
  const choose = (): void => setChoosing(true);
  const { students = 0, checks = 0, rate = null } = dashboard.class?.today ?? {};

  return (
    <>
      {homeroom ? (
        <Section
          title={t('dashboard.homeroomToday', { seat: formats.seat(homeroom) })}
          action={
            <IconButton icon={Pencil} label={t('dashboard.changeHomeroom')} onPress={choose} />
          }
        >
          {rate === null || dashboard.reason ? (
            <ListRow
              card
              title={t(students === 0 ? 'dashboard.emptyHomeroom' : 'dashboard.noCheck')}
            />
          ) : (
            <>
              <FigureRow>
                <FigureTile value={formats.percent(rate)} label={t('dashboard.rate')} />
                <FigureTile value={formats.number(checks)} label={t('students.today.done')} />
                <FigureTile
                  value={formats.number(students - checks)}
                  label={t('students.today.open')}
                />
              </FigureRow>
              <Unchecked homeroom={homeroom} />
            </>
          )}
        </Section>
      ) : (
        <AttentionRow
          icon={Presentation}
          title={t('dashboard.setHomeroom')}
          detail={t('dashboard.setHomeroomDetail')}
          onPress={choose}
        />
      )}
      {choosing && <HomeroomSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
