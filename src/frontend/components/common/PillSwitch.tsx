import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { corner, frame, gap, palette, useLargeText } from '@/frontend/theme';
import type { ChoiceProps } from './Choice';
import { Tap } from './Tap';
import { Txt } from './Txt';
import { useGlide } from './useGlide';

/** Two to four views of one screen. Its label is only read aloud. */
export function PillSwitch<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const [width, setWidth] = useState(0);
  // Under large text the tabs wrap, and the chosen one is filled in place of the sliding pill.
  const wrapping = useLargeText();
  const selected = options.findIndex((option) => option.value === value);
  const position = useGlide(selected);
  const translateX = position.interpolate({
    inputRange: [0, 1],
    outputRange: [0, width / options.length],
  });

  return (
    <View style={styles.track}>
      <View
        role="tablist"
        aria-label={label}
        style={[styles.tabs, wrapping && styles.wrapping]}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {selected >= 0 && !wrapping && (
          <Animated.View
            style={[
              styles.pill,
              { width: `${100 / options.length}%`, transform: [{ translateX }] },
            ]}
          />
        )}
        {options.map((option, index) => (
          <Tap
            key={option.label}
            role="tab"
            aria-selected={index === selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              wrapping ? styles.ownWidth : styles.equalWidth,
              wrapping && index === selected && styles.chosen,
            ]}
          >
            <Txt
              size="strong"
              center
              color={index === selected ? 'cream' : 'inkSoft'}
              style={styles.label}
            >
              {option.label}
            </Txt>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: corner.control + 3, backgroundColor: palette.track },
  tabs: { flexDirection: 'row' },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: corner.control,
    backgroundColor: palette.brand,
  },
  wrapping: { flexWrap: 'wrap' },
  equalWidth: { flex: 1 },
  ownWidth: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', paddingHorizontal: gap.xs },
  chosen: { backgroundColor: palette.brand },
  tab: {
    minHeight: frame.target,
    justifyContent: 'center',
    paddingVertical: gap.xs,
    borderRadius: corner.control,
  },
  label: { paddingHorizontal: 2 },
});
