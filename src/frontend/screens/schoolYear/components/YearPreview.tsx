import Armchair from 'lucide-react-native/icons/armchair';
import Coins from 'lucide-react-native/icons/coins';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallAnswer } from '@/contract';
import { topGrade } from '@/domain/school';
import { FigureRow, FigureTile } from '@/frontend/components/common/FigureTile';
import { Hero } from '@/frontend/components/common/Hero';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { useMe } from '@/frontend/hooks/useMe';

const EFFECTS = [
  { effect: 'leave', icon: GraduationCap },
  { effect: 'pick', icon: Armchair },
  { effect: 'homeroom', icon: Presentation },
  { effect: 'keep', icon: Coins },
] as const;

export function YearPreview({ leaving, movingUp }: CallAnswer<'startSchoolYear'>): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  const grade = school ? topGrade(school.level) : '';
  return (
    <>
      <Hero title={t('schoolYear.headline')} detail={t('schoolYear.intro')} />
      <FigureRow>
        <FigureTile
          value={t('common.students', { count: leaving })}
          label={t('schoolYear.leaving', { grade })}
        />
        <FigureTile
          value={t('common.students', { count: movingUp })}
          label={t('schoolYear.movingUp')}
        />
      </FigureRow>
      <Section title={t('schoolYear.effects')}>
        <RowGroup>
          {EFFECTS.map(({ effect, icon }) => (
            <ListRow
              key={effect}
              icon={icon}
              title={t(`schoolYear.effect.${effect}.title`, { grade })}
              detail={t(`schoolYear.effect.${effect}.detail`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
