import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, typeScale } from '@/frontend/theme';

export type Ink = 'ink' | 'inkSoft' | 'cream' | 'brand' | 'danger' | 'kept' | 'gold';

export interface TxtProps extends TextProps {
  size?: keyof typeof typeScale;
  color?: Ink;
  /** Makes it a heading of this level. A page's own title is level 1. */
  heading?: 1 | 2 | 3;
  center?: boolean;
}

export function Txt({
  size = 'text',
  color = 'ink',
  heading,
  center,
  style,
  ...rest
}: TxtProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.text,
        typeScale[size],
        { color: palette[color] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // As on a phone: without this a browser lets one long word push its row off the screen.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
});
