import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { motion, useCalmMotion } from '@/frontend/theme';

// Room above a rule for its place's name, or for the foot of the rule before it.
const HEADROOM = 64;

export interface RuleScroller {
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'scrollEventThrottle'> & {
    ref: RefObject<ScrollView | null>;
  };
  contentRef: RefObject<View | null>;
  register: (ruleId: string, card: View | null) => void;
  /** Scrolls to a rule at once. */
  jumpTo: (ruleId: string) => void;
  /** Scrolls to a rule shortly, unless all of it is in view. */
  reveal: (ruleId: string) => void;
}

export function useRuleScroller(): RuleScroller {
  const calm = useCalmMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const cards = useRef(new Map<string, View | null>());
  const view = useRef({ top: 0, height: 0 });
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  const scrollTo = useCallback(
    (ruleId: string, always: boolean): void => {
      if (!contentRef.current) return;
      cards.current.get(ruleId)?.measureLayout(contentRef.current, (_x, top, _width, height) => {
        const shown = view.current;
        if (!always && top >= shown.top && top + height <= shown.top + shown.height) return;
        // Under large text one rule can fill the view, and its buttons matter more than headroom.
        const headroom = Math.max(0, Math.min(HEADROOM, shown.height - height));
        scrollRef.current?.scrollTo({ y: Math.max(0, top - headroom), animated: !calm });
      });
    },
    [calm],
  );

  return {
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => {
        view.current.top = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
      },
    },
    contentRef,
    register: useCallback((ruleId, card) => void cards.current.set(ruleId, card), []),
    jumpTo: (ruleId) => scrollTo(ruleId, true),
    // The pause lets the mark be seen, and keeps a double tap from answering the next rule.
    reveal: useCallback(
      (ruleId) => {
        clearTimeout(pause.current);
        pause.current = setTimeout(() => scrollTo(ruleId, false), motion.normal);
      },
      [scrollTo],
    ),
  };
}
