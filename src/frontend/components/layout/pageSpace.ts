import { createContext, useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { frame, gap } from '@/frontend/theme';

/** How much of a page's foot is covered by the tab bar or the home indicator. */
export const CoveredFoot = createContext(0);

/** The padding that centres a column of at most `width` and keeps it clear of notches. */
export function useSidePadding(width: number = frame.column): number {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const least = window.width < frame.narrow ? gap.md : gap.lg;
  return Math.max(least + Math.max(insets.left, insets.right), (window.width - width) / 2);
}

/** The content padding for any scrolling body placed inside a `PageFrame`. */
export function useBodyPadding(): Pick<
  ViewStyle,
  'paddingHorizontal' | 'paddingTop' | 'paddingBottom'
> {
  return {
    paddingHorizontal: useSidePadding(),
    paddingTop: gap.md,
    paddingBottom: useContext(CoveredFoot) + gap.lg,
  };
}
