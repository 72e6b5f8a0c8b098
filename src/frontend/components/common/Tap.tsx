import { useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { motion, useCalmMotion } from '@/frontend/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** When this returns a promise, further presses are ignored until it settles. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

interface KeyPress {
  key: string;
  repeat: boolean;
  preventDefault(): void;
}

/** Anything pressable. A button unless given another `role`. */
export function Tap({
  onPress,
  style,
  role = 'button',
  disabled,
  ...rest
}: TapProps): ReactElement {
  const calm = useCalmMotion();
  const running = useRef(false);

  const press = (): void => {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    void result.finally(() => {
      running.current = false;
    });
  };

  // react-native-web answers the space bar only for buttons; checkboxes and radios need it too.
  const spaceBar = role !== 'button' && {
    onKeyDown: (event: KeyPress): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat && !disabled) press();
    },
  };

  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !calm && styles.shrunk]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: motion.pressScale }] },
});
