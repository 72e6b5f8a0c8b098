import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, depth, frame, gap, palette } from '@/frontend/theme';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';
import { useGlide } from './useGlide';

type SnackTone = 'good' | 'danger';
type ShowSnack = (text: string, tone?: SnackTone) => void;

interface Snack {
  id: number;
  text: string;
  tone: SnackTone;
}

const SHOWN_MS = { good: 3500, danger: 7000 };
const SnackContext = createContext<ShowSnack | null>(null);

function Bubble({ text, tone }: Snack): ReactElement {
  const translateY = useGlide(0, gap.md);
  const Icon = tone === 'good' ? CircleCheck : CircleAlert;
  useAnnouncement(text);
  return (
    <Animated.View
      style={[styles.bubble, tone === 'danger' && styles.danger, { transform: [{ translateY }] }]}
    >
      <Icon aria-hidden size={20} color={palette.cream} />
      <Txt size="strong" color="cream" style={styles.text}>
        {text}
      </Txt>
    </Animated.View>
  );
}

/** Floats one short message at a time above the tab bar. */
export function SnackHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [snack, setSnack] = useState<Snack>();
  const show = useCallback<ShowSnack>(
    (text, tone = 'good') => setSnack((last) => ({ id: (last?.id ?? 0) + 1, text, tone })),
    [],
  );

  useEffect(() => {
    if (!snack) return;
    const timer = setTimeout(() => setSnack(undefined), SHOWN_MS[snack.tone]);
    return () => clearTimeout(timer);
  }, [snack]);

  return (
    <SnackContext value={show}>
      {children}
      <View
        aria-live="polite"
        style={[styles.layer, { bottom: insets.bottom + frame.dock + gap.lg }]}
      >
        {snack && <Bubble key={snack.id} {...snack} />}
      </View>
    </SnackContext>
  );
}

export function useSnack(): ShowSnack {
  const show = useContext(SnackContext);
  if (!show) throw new Error('useSnack needs a SnackHost above it');
  return show;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: gap.lg,
    right: gap.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    maxWidth: '100%',
    paddingHorizontal: gap.md,
    paddingVertical: gap.row,
    borderRadius: corner.card,
    backgroundColor: palette.brandDeep,
    ...depth.floating,
  },
  danger: { backgroundColor: palette.danger },
  text: { flexShrink: 1 },
});
