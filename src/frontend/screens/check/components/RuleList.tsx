import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AskedPlace, AskedRule } from '@/domain/rules';
import { Txt } from '@/frontend/components/common/Txt';
import { useBodyPadding } from '@/frontend/components/layout/pageSpace';
import { gap, palette } from '@/frontend/theme';
import type { RuleScroller } from '../hooks/useRuleScroller';
import { AnswersContext, ProgressContext } from './DraftProvider';
import { RuleCard } from './RuleCard';

interface PlaceRulesProps {
  rules: AskedRule[];
  onAnswer: (ruleId: string, kept: boolean) => void;
  register: RuleScroller['register'];
}

function PlaceRules({ rules, ...card }: PlaceRulesProps): ReactElement[] {
  const answers = useContext(AnswersContext);
  const { nextRuleId } = useContext(ProgressContext);
  return rules.map((rule) => (
    <RuleCard
      key={rule.id}
      rule={rule}
      answer={answers[rule.id]}
      next={rule.id === nextRuleId}
      {...card}
    />
  ));
}

interface RuleListProps extends Pick<PlaceRulesProps, 'onAnswer'> {
  places: AskedPlace[];
  scroller: RuleScroller;
  header: ReactNode;
}

export function RuleList({ places, onAnswer, scroller, header }: RuleListProps): ReactElement {
  const { scrollProps, contentRef, register } = scroller;
  const padding = useBodyPadding();
  return (
    <ScrollView {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={[styles.content, padding, styles.snug]}>
        {header}
        {places.map(({ id, name, rules }) => (
          <Fragment key={id}>
            <View style={styles.place}>
              <MapPin aria-hidden size={20} color={palette.brand} />
              <Txt heading={2} size="title" style={styles.placeName}>
                {name}
              </Txt>
            </View>
            <PlaceRules rules={rules} onAnswer={onAnswer} register={register} />
          </Fragment>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: gap.sm },
  snug: { paddingTop: gap.xs },
  place: { flexDirection: 'row', alignItems: 'center', gap: gap.sm - 2, marginTop: gap.sm },
  placeName: { flex: 1 },
});
