import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '@/frontend/theme';
import { Txt } from './Txt';

interface SectionProps {
  title: string;
  /** A small control at the caption's right. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A small caption and what belongs under it. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.caption}>
        <Txt heading={2} size="strong" color="inkSoft" style={styles.title}>
          {title}
        </Txt>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: gap.sm, marginTop: gap.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  title: { flex: 1, paddingLeft: gap.xs },
});
