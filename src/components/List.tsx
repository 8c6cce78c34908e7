import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing} from '../theme/metrics';

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'onEndReached' | 'renderScrollComponent'
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Replaces the rows while there are none. */
  emptyState: ReactElement;
  /** Scrolls with the rows and remounts when the list empties, so keep search fields outside. */
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** Drops the gutter and the gaps between rows, for a list inside a Sheet. */
  isFlush?: boolean;
  /** Turn off for rows that join into a card, such as ListGroupItems. */
  hasRowGaps?: boolean;
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

/** A virtualized list. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  emptyState,
  header,
  footer,
  onRefresh,
  isFlush,
  hasRowGaps = !isFlush,
  ...flashListProps
}: ListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const padding = isFlush
    ? undefined
    : {padding: spacing.lg, paddingBottom: bottomInset + spacing.lg};

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.empty, padding]}>
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => renderItem(item, index)}
      ItemSeparatorComponent={hasRowGaps ? RowGap : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      // The keyboard of a search field covers the last rows.
      onScrollBeginDrag={Keyboard.dismiss}
      // FlashList's default would keep a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, gap: spacing.md},
  header: {paddingBottom: spacing.md},
  rowGap: {height: spacing.sm},
});
