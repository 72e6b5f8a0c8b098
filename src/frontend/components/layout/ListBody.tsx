import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '@/frontend/theme';
import { Loading } from '../common/Placeholder';
import { useBodyPadding } from './pageSpace';
import { useScrollBody } from './useScrollBody';

export interface ListBodyProps<Item> extends Pick<
  FlashListProps<Item>,
  'extraData' | 'getItemType' | 'onEndReached'
> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  /** Shown in place of the rows when there are none: loading, failed or empty. */
  empty: ReactElement;
  footer?: ReactNode;
  loadingMore?: boolean;
  onRefresh?: () => Promise<unknown>;
}

const fromTheTop = { disabled: true };

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

/** A long list as the body of a `PageFrame`. */
export function ListBody<Item>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  footer,
  loadingMore,
  onRefresh,
  ...list
}: ListBodyProps<Item>): ReactElement {
  const scrolling = useScrollBody(onRefresh);
  const padding = useBodyPadding();
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => renderItem(item, index),
    [renderItem],
  );
  return (
    <FlashList
      {...scrolling}
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      // Newest rows come first, and must push the others down rather than arrive out of sight.
      maintainVisibleContentPosition={fromTheTop}
      onEndReachedThreshold={1}
      contentContainerStyle={padding}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <View style={styles.footer}>
          {loadingMore && <Loading />}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: gap.md, paddingBottom: gap.md },
  rowGap: { height: gap.sm },
  footer: { gap: gap.md, paddingTop: gap.sm },
});
