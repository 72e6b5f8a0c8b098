import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { corner, frame, palette } from '@/frontend/theme';
import { RowContent, rowStyle } from './ListRow';
import { Tap } from './Tap';
import { useGlide } from './useGlide';

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => unknown;
  disabled?: boolean;
}

const TRAVEL = 20;

// Drawn here because the platform's switch is under 44 points and cannot share a row's target.
function Track({ on }: { on: boolean }): ReactElement {
  const translateX = useGlide(on ? TRAVEL : 0);
  return (
    <View aria-hidden style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

/** A switch alone; its label is only read aloud. */
export function Toggle({ label, on, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={styles.alone}
    >
      <Track on={on} />
    </Tap>
  );
}

/** A whole row that works as one switch. */
export function ToggleRow({
  label,
  detail,
  icon,
  on,
  onChange,
  disabled,
}: ToggleProps & { detail?: string; icon?: LucideIcon }): ReactElement {
  return (
    <Tap
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={rowStyle}
    >
      <RowContent title={label} detail={detail} icon={icon} trailing={<Track on={on} />} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  alone: { minHeight: frame.target, justifyContent: 'center' },
  track: { width: 48, padding: 3, borderRadius: corner.round, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.kept },
  thumb: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: palette.field },
});
