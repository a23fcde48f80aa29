import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { TextButtonProps } from '../../components/controls/TextButton';
import { GroupedRow } from '../../components/display/GroupedRow';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { useBottomInset } from '../../hooks/useBottomInset';
import { GUTTER } from '../../theme/layout';

const BOTTOM_BAR_GAP = 24;

export interface ListEntry {
  key: string;
  /** A view is recycled only between entries of the same type. */
  type: string;
  render: () => ReactNode;
}

interface EntryListProps extends Pick<
  FlashListProps<ListEntry>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached' | 'renderScrollComponent'
> {
  entries: ListEntry[];
  /** True if a bar below the list already clears the home bar. */
  hasBottomBar?: boolean;
  ref?: Ref<FlashListRef<ListEntry>>;
}

/** A virtualized list that mixes headings, cards and rows, inside the page gutters. */
export function EntryList({ entries, hasBottomBar, ...props }: EntryListProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1">
      <FlashList
        {...props}
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={({ item }) => <>{item.render()}</>}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingTop: 4,
          paddingBottom: hasBottomBar ? BOTTOM_BAR_GAP : bottomInset,
        }}
      />
    </View>
  );
}

/** Puts a heading above `entries`. An empty section has no heading either. */
export function createSection(
  title: string,
  entries: ListEntry[],
  action?: TextButtonProps,
): ListEntry[] {
  if (entries.length === 0) return [];
  const render = (): ReactNode => (
    <View className="pb-1 pt-3">
      <SectionHeading title={title} action={action} />
    </View>
  );
  return [{ key: title, type: 'heading', render }, ...entries];
}

/** Rows that together look like one card. */
export function createRowEntries<Item extends { id: string }>(
  type: string,
  items: readonly Item[],
  renderRow: (item: Item) => ReactNode,
): ListEntry[] {
  return items.map((item, index) => ({
    key: `${type}.${item.id}`,
    type,
    render: () => (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </GroupedRow>
    ),
  }));
}
