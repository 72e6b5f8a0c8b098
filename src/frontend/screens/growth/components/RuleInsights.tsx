import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallAnswer } from '@/contract';
import { LEAST_ANSWERS, type RuleInsight } from '@/domain/insights';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { ValueTag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { useFormats } from '@/frontend/i18n/format';
import { gap } from '@/frontend/theme';

function InsightRow({ text, value, keptRate, answers }: RuleInsight): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Txt size="strong">{text}</Txt>
        <View style={styles.facts}>
          <ValueTag value={value} />
          <Txt size="small" color="inkSoft">
            {t('growth.insights.kept', { kept: Math.round(keptRate * answers), answers })}
          </Txt>
        </View>
      </View>
      <Txt size="lead">{formats.percent(keptRate)}</Txt>
    </View>
  );
}

export function RuleInsights(insights: CallAnswer<'growth'>['insights']): ReactElement {
  const { t } = useTranslation();
  const lists = (['best', 'attention'] as const).filter((list) => insights[list].length > 0);
  if (lists.length === 0) {
    return (
      <Section title={t('growth.insights.title')}>
        <ListRow
          card
          icon={Hourglass}
          title={t('growth.insights.notEnough')}
          detail={t('growth.insights.notEnoughDetail', { least: LEAST_ANSWERS })}
        />
      </Section>
    );
  }
  return (
    <>
      {lists.map((list) => (
        <Section key={list} title={t(`growth.insights.${list}`)}>
          <RowGroup>
            {insights[list].map((rule) => (
              <InsightRow key={rule.id} {...rule} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.row, padding: gap.md },
  texts: { flex: 1, gap: gap.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.sm },
});
