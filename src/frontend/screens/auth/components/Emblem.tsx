import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { brandGradient, corner, depth, palette } from '@/frontend/theme';

const SIZE = 112;

/** The app's icon: an O closed by a tick, as in assets/emblem.svg. */
export function Emblem(): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.tile}
    >
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox="0 0 100 100"
        fill="none"
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M76.6 45.3A27 27 0 1 1 61.4 25.5" stroke={palette.cream} />
        <Path d="M39 49l11 11 25-29" stroke={palette.gold} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: corner.dock, ...depth.glowing },
});
