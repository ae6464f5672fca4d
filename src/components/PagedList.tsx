import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER, spacing, type SpacingName } from '@/design/tokens';
import { loadNextPage, NextPageStatus } from './NextPageStatus';
import { getVisibleData, QueryPlaceholder } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

type ForwardedProp = 'keyExtractor' | 'numColumns' | 'getItemType' | 'renderScrollComponent' | 'onScroll';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, ForwardedProp> {
  ref?: Ref<FlashListRef<Item>>;
  /** From `usePagedQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the list, in every state. It spans the full width, without the gutter. */
  header?: ReactElement;
  gap?: SpacingName;
  /** Refetches what `header` shows, on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The side padding of a cell: the gutter at the list's edges, and half the gap between columns. */
function getCellPadding(index: number, columnCount: number, gap: number) {
  const columnIndex = index % columnCount;
  return {
    paddingLeft: columnIndex === 0 ? SCREEN_GUTTER : gap / 2,
    paddingRight: columnIndex === columnCount - 1 ? SCREEN_GUTTER : gap / 2,
    paddingBottom: gap,
  };
}

/** A list with paging, pull to refresh, and its loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  gap = 'sm',
  onRefresh,
  numColumns = 1,
  ...listProps
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = getVisibleData(query);

  return (
    <FlashList
      {...listProps}
      data={items}
      numColumns={numColumns}
      renderItem={({ item, index }) => (
        <View style={[{ flexGrow: 1 }, getCellPadding(index, numColumns, spacing[gap])]}>
          {renderItem(item, items?.[index - 1])}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={{ flexGrow: 1, paddingHorizontal: SCREEN_GUTTER }}>
          {items ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} isCompact={header !== undefined} />}
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => loadNextPage(query)}
      // A new first item must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}
