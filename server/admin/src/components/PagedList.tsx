import { Button, Stack } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from './EmptyState.tsx';
import { List, ListSkeleton } from './List.tsx';
import { ErrorNotice } from './Notice.tsx';
import { QueryView } from './QueryView.tsx';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: EmptyStateProps;
  renderItem: (item: Item) => ReactNode;
}

export function PagedList<Item extends { id: string }>({ query, emptyState, renderItem }: PagedListProps<Item>) {
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(items) => (
        <Stack gap="sm">
          {items.length === 0 ? (
            <EmptyState {...emptyState} />
          ) : (
            <List>
              {items.map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
            </List>
          )}
          <ErrorNotice error={query.error} />
          {query.hasNextPage && (
            <Button
              variant="default"
              mx="auto"
              loading={query.isFetchingNextPage}
              onClick={() => void query.fetchNextPage()}
            >
              Show more
            </Button>
          )}
        </Stack>
      )}
    </QueryView>
  );
}
