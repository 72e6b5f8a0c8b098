import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette } from '@/frontend/theme';
import { tones, type Tone } from './tones';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a tinted circle. */
export function IconDisc({ icon: Icon, tone = 'brand', size = 36 }: IconDiscProps): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: wash }]}>
      <Icon size={Math.round(size * 0.52)} color={palette[ink]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
});
