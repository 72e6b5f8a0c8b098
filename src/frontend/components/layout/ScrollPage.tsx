import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gap } from '@/frontend/theme';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { useBodyPadding } from './pageSpace';
import { useScrollBody } from './useScrollBody';

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export type ScrollPageProps = PageFrameProps & ScrollBodyProps;

export function ScrollBody({ onRefresh, scrollRef, children }: ScrollBodyProps): ReactElement {
  const scrolling = useScrollBody(onRefresh);
  const padding = useBodyPadding();
  return (
    <ScrollView {...scrolling} ref={scrollRef} contentContainerStyle={[styles.content, padding]}>
      {children}
    </ScrollView>
  );
}

/** A page whose children scroll, 16 apart. */
export function ScrollPage({
  onRefresh,
  scrollRef,
  children,
  ...page
}: ScrollPageProps): ReactElement {
  return (
    <PageFrame {...page}>
      <ScrollBody onRefresh={onRefresh} scrollRef={scrollRef}>
        {children}
      </ScrollBody>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: gap.md },
});
