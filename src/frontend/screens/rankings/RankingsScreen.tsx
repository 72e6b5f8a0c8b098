import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RANKING_LEVELS, type RankingLevel } from '@/contract/calls/figures';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { MonthPager, useMonthPaging } from '@/frontend/components/charts/MonthPager';
import { PillSwitch } from '@/frontend/components/common/PillSwitch';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { Txt } from '@/frontend/components/common/Txt';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { RankingRow } from './components/RankingRow';

export function RankingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [level, setLevel] = useState<RankingLevel>('class');
  const paging = useMonthPaging();
  const read = usePagedCall('rankings', { query: { level, month: paging.pastMonth } });
  const own = read.data?.own;

  return (
    <ScreenFrame
      title={t('navigation.title.Rankings')}
      footer={own && <RankingRow brief entry={own} level={level} />}
    >
      <PagedList
        read={read}
        keyOf={({ key }) => key}
        renderItem={(entry) => <RankingRow entry={entry} level={level} />}
        header={
          <>
            <PillSwitch
              label={t('rankings.levels')}
              options={RANKING_LEVELS.map((value) => ({
                value,
                label: t(`rankings.level.${value}`),
              }))}
              value={level}
              onChange={setLevel}
            />
            <MonthPager {...paging} />
            <Txt size="small" color="inkSoft" center>
              {t(`rankings.among.${level}`)}
              {'\n'}
              {t('rankings.formula')}
            </Txt>
          </>
        }
        empty={
          <NothingHere
            icon={Trophy}
            title={t('rankings.empty')}
            detail={t('rankings.emptyDetail')}
          />
        }
      />
    </ScreenFrame>
  );
}
