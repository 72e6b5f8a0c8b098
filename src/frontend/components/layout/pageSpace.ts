import { createContext, useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { frame, gap } from '@/frontend/theme';

/** How much of a page's foot is covered by the tab bar or the home indicator. */
export const CoveredFoot = createContext(0);

/** The widest that the page's content may be. */
export const ColumnWidth = createContext<number>(frame.column);

/** The padding that centres the page's column and keeps it clear of notches. */
export function useSidePadding(ownWidth?: number): number {
  const pageWidth = useContext(ColumnWidth);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const least = window.width < frame.narrow ? gap.md : gap.lg;
  return Math.max(
    least + Math.max(insets.left, insets.right),
    (window.width - (ownWidth ?? pageWidth)) / 2,
  );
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
