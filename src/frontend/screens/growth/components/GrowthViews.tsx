import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallAnswer } from '@/contract';
import { Loaded } from '@/frontend/components/calls/Loaded';
import { LineChart } from '@/frontend/components/charts/LineChart';
import { RadarChart } from '@/frontend/components/charts/RadarChart';
import { Card } from '@/frontend/components/common/Card';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { Section } from '@/frontend/components/common/Section';
import { Txt } from '@/frontend/components/common/Txt';
import { useCall } from '@/frontend/hooks/useCall';
import { BadgeShelf } from './BadgeShelf';
import { ParticipationCalendar } from './ParticipationCalendar';
import { RuleInsights } from './RuleInsights';

function ScoreCharts({ trend, radar }: CallAnswer<'growth'>): ReactElement {
  const { t } = useTranslation();
  const scores = trend.map(({ score }) => score);
  if (scores.every((score) => score === null)) {
    return (
      <Section title={t('growth.trend.title')}>
        <Card>
          <NothingHere
            icon={ChartLine}
            title={t('growth.trend.empty')}
            detail={t('growth.trend.emptyDetail')}
          />
        </Card>
      </Section>
    );
  }
  return (
    <>
      <Section title={t('growth.trend.title')}>
        <Card>
          <LineChart
            label={t('growth.trend.title')}
            scale="score"
            dates={trend.map(({ date }) => date)}
            series={[{ name: t('growth.score'), values: scores }]}
          />
          <Txt size="small" color="inkSoft">
            {t('growth.trend.gaps')}
          </Txt>
        </Card>
      </Section>
      <Section title={t('growth.radar')}>
        <Card>
          <RadarChart
            label={t('growth.radar')}
            series={[{ name: t('growth.score'), values: radar }]}
          />
        </Card>
      </Section>
    </>
  );
}

/** The sections of a page about one student: the one named, or else the one signed in. */
export function GrowthViews({ studentId }: { studentId?: string }): ReactElement {
  const read = useCall('growth', { query: { studentId } });
  return (
    <Loaded read={read}>
      {(growth) => (
        <>
          <ScoreCharts {...growth} />
          <ParticipationCalendar studentId={studentId} />
          <RuleInsights {...growth.insights} />
          <BadgeShelf badges={growth.badges} />
        </>
      )}
    </Loaded>
  );
}
