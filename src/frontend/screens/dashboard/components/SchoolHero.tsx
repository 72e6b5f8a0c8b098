import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hero } from '@/frontend/components/common/Hero';
import { useClosingName } from '@/frontend/hooks/useClosingName';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { corner, gap, palette } from '@/frontend/theme';
import type { Dashboard } from '../Dashboard';

export function SchoolHero({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useClosingName();
  const school = useMe().school?.name ?? '';
  const overline = formats.dayLong(dashboard.date);
  const { students, checks, rate } = dashboard.school.today;

  const closedFor = nameOf(dashboard);
  if (closedFor) {
    const detail =
      dashboard.reason === 'noRules'
        ? t('dashboard.noRules')
        : t('dashboard.nextSchoolDay', { date: formats.dayLong(dashboard.nextSchoolDay) });
    return <Hero overline={overline} title={closedFor} detail={detail} />;
  }
  if (rate === null) {
    return (
      <Hero
        overline={overline}
        title={t('dashboard.noStudents')}
        detail={t('dashboard.noStudentsDetail', { school })}
      />
    );
  }
  return (
    <Hero
      overline={overline}
      title={t('dashboard.participation', { rate: formats.percent(rate) })}
      detail={t('dashboard.checkedOf', {
        school,
        students: formats.number(students),
        checks: formats.number(checks),
      })}
    >
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${rate * 100}%` }]} />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  track: {
    marginTop: gap.sm,
    overflow: 'hidden',
    borderRadius: corner.round,
    backgroundColor: palette.creamVeil,
  },
  fill: { height: gap.sm, borderRadius: corner.round, backgroundColor: palette.gold },
});
