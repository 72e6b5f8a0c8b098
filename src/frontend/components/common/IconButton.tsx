import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, frame, palette } from '@/frontend/theme';
import { Tap, type TapProps } from './Tap';
import type { Ink } from './Txt';

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  color?: Ink;
  filled?: boolean;
  dot?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'brand',
  filled,
  dot,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tap
      {...rest}
      aria-label={label}
      style={[styles.button, filled && styles.filled, rest.disabled && styles.disabled, style]}
    >
      <Icon aria-hidden size={22} color={palette[color]} />
      {dot && <View style={styles.dot} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: frame.target,
    height: frame.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  filled: { backgroundColor: palette.card },
  disabled: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 10,
    height: 10,
    borderRadius: corner.round,
    backgroundColor: palette.danger,
  },
});
