import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { frame, gap, palette } from '@/frontend/theme';
import { Frost } from './Frost';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ColumnWidth, CoveredFoot, useSidePadding } from './pageSpace';
import { revealFocus } from './revealFocus';

export interface PageFrameProps extends PageHeaderProps {
  /** Set on the screens that the tab bar floats over. */
  tabbed?: boolean;
  /** Lets the content use the whole window, as when it is projected. */
  fullWidth?: boolean;
  /** Stays under the header while the body scrolls. */
  pinned?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A page whose body does its own scrolling, padded by `useBodyPadding`. */
export function PageFrame({
  tabbed,
  fullWidth,
  pinned,
  footer,
  children,
  ...header
}: PageFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const width = fullWidth ? Infinity : frame.column;
  const side = useSidePadding(width);
  const covered = insets.bottom + (tabbed ? frame.dock : 0);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <ColumnWidth value={width}>
        <PageHeader {...header} />
        {!!pinned && <View style={[styles.pinned, { paddingHorizontal: side }]}>{pinned}</View>}
        <CoveredFoot value={footer ? 0 : covered}>
          <View style={styles.body}>{children}</View>
        </CoveredFoot>
      </ColumnWidth>
      {!!footer && (
        <View
          onLayout={revealFocus}
          style={[styles.footer, { paddingHorizontal: side, paddingBottom: covered + gap.row }]}
        >
          <Frost />
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  pinned: { gap: gap.sm, paddingTop: gap.row, paddingBottom: gap.sm },
  body: { flex: 1 },
  footer: {
    gap: gap.sm,
    paddingTop: gap.row,
    borderTopWidth: 1,
    borderTopColor: palette.frostEdge,
  },
});
