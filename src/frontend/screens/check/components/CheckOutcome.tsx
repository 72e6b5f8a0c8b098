import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rulesOf, shownScore, tallyOf } from '@/domain/rules';
import type { HandedIn, StudentDay } from '@/frontend/application/studentDay';
import { AttentionRow } from '@/frontend/components/common/AttentionRow';
import { FigureRow, FigureTile } from '@/frontend/components/common/FigureTile';
import { Txt } from '@/frontend/components/common/Txt';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { BADGE_ICONS } from '../../growth/components/BadgeShelf';
import { WaitingPoints } from '../../home/components/WaitingPoints';
import { WeekStrip } from '../../home/components/WeekStrip';
import { BonusCard } from './BonusCard';
import { GivenAnswers } from './GivenAnswers';
import { ResultHero } from './ResultHero';

interface CheckOutcomeProps {
  day: StudentDay;
  handedIn: HandedIn;
  celebrate: boolean;
}

export function CheckOutcome({ day, handedIn, celebrate }: CheckOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const { points } = useMe();
  const { places, answers, result } = handedIn;
  const tally = tallyOf(rulesOf(places), answers);
  return (
    <>
      <ResultHero tally={tally} result={result} celebrate={celebrate} />
      <WaitingPoints day={day} />
      {!!result?.bonus && <BonusCard amount={result.bonus} celebrate={celebrate} />}
      {result?.badges.map((badge) => (
        <AttentionRow
          key={badge}
          icon={BADGE_ICONS[badge]}
          tone="gold"
          title={t('check.result.badge', { name: t(`common.badge.${badge}.name`) })}
          detail={t(`common.badge.${badge}.detail`)}
        />
      ))}
      <FigureRow>
        <FigureTile value={format.number(shownScore(tally))} label={t('check.result.score')} />
        <FigureTile value={t('common.days', { count: day.streak })} label={t('home.streak')} />
        <FigureTile value={format.points(points)} label={t('points.balance')} />
      </FigureRow>
      <WeekStrip week={day.week} />
      <GivenAnswers places={places} answers={answers} />
      <Txt size="small" color="inkSoft" center>
        {t('check.result.answers')}
      </Txt>
    </>
  );
}
