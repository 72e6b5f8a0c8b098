import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useGlide } from '@/frontend/components/common/useGlide';

function Sliding({ children }: { children: ReactElement }): ReactElement {
  const translateX = useGlide(0, 1).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  return (
    <View style={styles.clip}>
      <Animated.View style={[styles.clip, { transform: [{ translateX }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

/** The native stack has no transitions in a browser. */
export const slideIn = ({ children }: { children: ReactElement }): ReactElement => (
  <Sliding>{children}</Sliding>
);

const styles = StyleSheet.create({ clip: { flex: 1, overflow: 'hidden' } });
