import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '@/frontend/components/charts/LineChart';
import { RadarChart } from '@/frontend/components/charts/RadarChart';
import { Card } from '@/frontend/components/common/Card';
import { ListRow } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { useFormats } from '@/frontend/i18n/format';
import type { Dashboard } from '../Dashboard';

export function Trends({
  dashboard: { school, class: homeroom },
}: {
  dashboard: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const groups = [
    { name: t('students.filter.wholeSchool'), ...school },
    ...(homeroom ? [{ name: formats.seat(homeroom), ...homeroom }] : []),
  ];
  const participation = t('dashboard.trends.participation');
  const values = t('dashboard.trends.values');

  if (school.trend.every(({ rate }) => rate === null)) {
    return (
      <Section title={participation}>
        <ListRow card title={t('dashboard.trends.none')} />
      </Section>
    );
  }
  return (
    <>
      <Section title={participation}>
        <Card>
          <LineChart
            label={participation}
            scale="rate"
            dates={school.trend.map(({ date }) => date)}
            series={groups.map(({ name, trend }) => ({
              name,
              values: trend.map(({ rate }) => rate),
            }))}
          />
        </Card>
      </Section>
      <Section title={values}>
        <Card>
          <RadarChart
            label={values}
            series={groups.map(({ name, radar }) => ({ name, values: radar }))}
          />
        </Card>
      </Section>
    </>
  );
}
