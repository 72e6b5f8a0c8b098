import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AskedRule } from '@/domain/rules';
import { cardSurface } from '@/frontend/components/common/Card';
import { ValueTag } from '@/frontend/components/common/Tag';
import { Tap } from '@/frontend/components/common/Tap';
import { Txt } from '@/frontend/components/common/Txt';
import { corner, gap, palette } from '@/frontend/theme';
import { AnswerMark } from './AnswerMark';

interface ChoiceProps {
  ruleId: string;
  kept: boolean;
  chosen: boolean;
  onAnswer: (ruleId: string, kept: boolean) => void;
}

const Choice = memo(function Choice({ ruleId, kept, chosen, onAnswer }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const words = t(kept ? 'check.kept' : 'check.notKept');
  const fill = kept ? palette.kept : palette.notKept;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={`${kept ? 'O' : 'X'}, ${words}`}
      onPress={() => onAnswer(ruleId, kept)}
      style={[styles.choice, chosen && { backgroundColor: fill, borderColor: fill }]}
    >
      <AnswerMark kept={kept} color={chosen ? palette.cream : fill} />
      <Txt size="strong" color={chosen ? 'cream' : 'ink'} center>
        {words}
      </Txt>
    </Tap>
  );
});

const Wording = memo(function Wording({ value, text }: Omit<AskedRule, 'id'>): ReactElement {
  return (
    <>
      <ValueTag value={value} />
      <Txt size="lead">{text}</Txt>
    </>
  );
});

interface RuleCardProps {
  rule: AskedRule;
  answer: boolean | undefined;
  /** The first rule with no answer. */
  next: boolean;
  onAnswer: (ruleId: string, kept: boolean) => void;
  register: (ruleId: string, card: View | null) => void;
}

/** Memoised, so that a tap redraws one card however long the check is. */
export const RuleCard = memo(function RuleCard({
  rule,
  answer,
  next,
  onAnswer,
  register,
}: RuleCardProps): ReactElement {
  const ref = useCallback((card: View | null) => register(rule.id, card), [register, rule.id]);
  return (
    <View ref={ref} collapsable={false} style={[cardSurface, styles.card, next && styles.next]}>
      <Wording value={rule.value} text={rule.text} />
      <View role="radiogroup" aria-label={rule.text} style={styles.choices}>
        <Choice kept chosen={answer === true} ruleId={rule.id} onAnswer={onAnswer} />
        <Choice kept={false} chosen={answer === false} ruleId={rule.id} onAnswer={onAnswer} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: gap.sm - 2, padding: gap.row, borderWidth: 2, borderColor: palette.clear },
  next: { borderColor: palette.brand },
  choices: { flexDirection: 'row', gap: gap.sm, marginTop: gap.xs },
  choice: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: gap.sm - 2,
    padding: gap.xs,
    borderRadius: corner.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
});
