import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DAILY_POINTS } from '@/domain/points';
import { rulesOf } from '@/domain/rules';
import type { StudentDay } from '@/frontend/application/studentDay';
import { Button } from '@/frontend/components/common/Button';
import { Hero } from '@/frontend/components/common/Hero';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { useGo } from '@/frontend/navigation/routes';
import { gap } from '@/frontend/theme';
import { useClosedWords } from '../hooks/useClosedWords';

export function TodayHero({ day }: { day: StudentDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const go = useGo();
  const { nickname } = useMe();
  const closedWords = useClosedWords();
  const overline = format.dayLong(day.date);
  const openCheck = (): void => go.navigate('Check');

  if (day.check.status === 'closed')
    return <Hero overline={overline} {...closedWords(day.check, day.nextSchoolDay)} />;

  if (day.check.status === 'done') {
    const next = t('home.next', { date: format.dayLong(day.nextSchoolDay) });
    return (
      <Hero
        overline={overline}
        title={t('home.done.title')}
        detail={`${t('home.done.detail', { nickname })}\n${next}`}
      >
        <Button
          kind="light"
          label={t('home.done.action')}
          onPress={openCheck}
          style={styles.action}
        />
      </Hero>
    );
  }

  const detail = t('home.open.detail', {
    nickname,
    count: rulesOf(day.places).length,
    points: format.pointsChange(DAILY_POINTS),
  });
  return (
    <Hero overline={overline} title={t('home.open.title')} detail={detail}>
      <Button
        kind="light"
        icon={ListChecks}
        label={t('home.open.action')}
        onPress={openCheck}
        style={styles.action}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({ action: { marginTop: gap.row, minHeight: 56 } });
