import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Answers, AskedPlace } from '@/domain/rules';
import { Txt } from '@/frontend/components/common/Txt';
import { useBodyPadding } from '@/frontend/components/layout/pageSpace';
import { gap, palette } from '@/frontend/theme';
import type { RuleScroller } from '../hooks/useRuleScroller';
import { RuleCard } from './RuleCard';

interface RuleListProps {
  places: AskedPlace[];
  answers: Answers;
  nextRuleId: string | undefined;
  onAnswer: (ruleId: string, kept: boolean) => void;
  scroller: RuleScroller;
  header: ReactNode;
}

export function RuleList({
  places,
  answers,
  nextRuleId,
  onAnswer,
  scroller,
  header,
}: RuleListProps): ReactElement {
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
            {rules.map((rule) => (
              <RuleCard
                key={rule.id}
                rule={rule}
                answer={answers[rule.id]}
                next={rule.id === nextRuleId}
                onAnswer={onAnswer}
                register={register}
              />
            ))}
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
