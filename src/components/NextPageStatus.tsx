import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/design/theme';
import { TextButton } from './TextButton';

/**
 * For a list's `onEndReached`. A failed page waits for Retry: a list reports its end again whenever its footer
 * changes height, which would repeat the request in a loop.
 */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchNextPageError) void query.fetchNextPage({ cancelRefetch: false });
}

/** Follows the last loaded page: a spinner, or a way to retry. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" color={colors.brand} />;
  if (!query.isFetchNextPageError) return null;
  return <TextButton label="Couldn't load more. Retry" onPress={() => void query.fetchNextPage()} />;
}
