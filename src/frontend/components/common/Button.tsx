import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, depth, frame, gap, palette } from '@/frontend/theme';
import { Tap, type TapProps } from './Tap';
import { Txt, type Ink } from './Txt';

const inks = {
  primary: 'cream',
  outline: 'brand',
  danger: 'cream',
  dangerOutline: 'danger',
  quiet: 'brand',
  light: 'brand',
} satisfies Record<string, Ink>;

interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  /** `light` is for use on the hero's gradient; `quiet` reads as a link. */
  kind?: keyof typeof inks;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps keyboard focus. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon: Icon,
  busy,
  compact,
  disabled,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const ink = disabled ? 'inkSoft' : inks[kind];
  return (
    <Tap
      {...rest}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => (busy ? undefined : onPress())}
      style={[
        styles.button,
        compact && styles.compact,
        disabled ? styles.disabled : styles[kind],
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        Icon && <Icon aria-hidden size={20} color={palette[ink]} />
      )}
      <Txt size="strong" color={ink} center style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: frame.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    borderRadius: corner.control,
  },
  compact: { minHeight: frame.target, minWidth: frame.target, paddingHorizontal: gap.row },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.brand, ...depth.glowing },
  outline: { borderWidth: 1.5, borderColor: palette.brand },
  danger: { backgroundColor: palette.danger },
  dangerOutline: { borderWidth: 1.5, borderColor: palette.danger },
  quiet: {},
  light: { backgroundColor: palette.cream },
  disabled: { backgroundColor: palette.track },
});
