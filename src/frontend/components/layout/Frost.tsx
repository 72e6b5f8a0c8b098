import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette } from '@/frontend/theme';

/** Frosted glass behind its parent's content. The tint alone is legible, as Android does not blur. */
export function Frost({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.layer, style]}>
      <BlurView intensity={40} tint="light" style={styles.layer} />
      <View style={[styles.layer, styles.tint]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  tint: { backgroundColor: palette.frost },
});
