import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { GUTTER } from '../../theme/layout';
import { GroupedRow } from './GroupedRow';

interface GroupedListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** A screen with no bottom bar passes `useBottomInset()`. */
  paddingBottom?: number;
  onEndReached?: () => void;
}

/** A virtualized list that looks like a `RowGroup`, inside the page gutters. */
export function GroupedList<Item extends { id: string }>(props: GroupedListProps<Item>): ReactNode {
  const { items, renderRow, paddingBottom = 16 } = props;
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      onEndReached={props.onEndReached}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.emptyState}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
    />
  );
}
