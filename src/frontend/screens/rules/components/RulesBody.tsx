import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Loaded } from '@/frontend/components/calls/Loaded';
import { useBodyPadding } from '@/frontend/components/layout/pageSpace';
import { useScrollBody } from '@/frontend/components/layout/useScrollBody';
import { gap } from '@/frontend/theme';
import type { RuleBook } from '../hooks/useRuleBook';
import { RulesEditor } from './RulesEditor';

/** The page's scrolling body, which holds still while a rule is dragged. */
export function RulesBody({ read, change }: RuleBook): ReactElement {
  const [dragging, setDragging] = useState(false);
  const scrolling = useScrollBody(read.refresh);
  const padding = useBodyPadding();
  return (
    <ScrollView
      {...scrolling}
      scrollEnabled={Platform.OS === 'web' || !dragging}
      contentContainerStyle={[styles.content, padding]}
    >
      <Loaded read={read}>
        {(places) => <RulesEditor places={places} onChange={change} onDragging={setDragging} />}
      </Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: gap.md } });
