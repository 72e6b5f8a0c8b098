import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HandedIn } from '@/frontend/application/studentDay';
import { RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { ValueTag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { gap, palette } from '@/frontend/theme';
import { AnswerMark } from './AnswerMark';

/** A check's answers, to read and not to change. */
export function GivenAnswers({ places, answers }: HandedIn): ReactElement[] {
  const { t } = useTranslation();
  return places.map(({ id, name, rules }) => (
    <Section key={id} title={name}>
      <RowGroup>
        {rules.map((rule) => {
          const kept = answers[rule.id] === true;
          return (
            <View key={rule.id} style={styles.row}>
              <View style={styles.rule}>
                <ValueTag value={rule.value} />
                <Txt>{rule.text}</Txt>
              </View>
              <View
                accessible
                role="img"
                aria-label={t(kept ? 'check.kept' : 'check.notKept')}
                style={styles.mark}
              >
                <AnswerMark kept={kept} color={kept ? palette.kept : palette.notKept} />
              </View>
            </View>
          );
        })}
      </RowGroup>
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.row,
    paddingVertical: gap.row,
    paddingHorizontal: gap.md,
  },
  rule: { flex: 1, gap: gap.xs },
  mark: { width: 32, alignItems: 'center' },
});
