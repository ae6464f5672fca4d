import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { NextPageStatus } from './NextPageStatus';
import { TextButton } from './TextButton';

/** Loads the next page of a list that is one section of a screen. */
export function ShowMoreButton({ query, label }: { query: UseInfiniteQueryResult; label: string }) {
  if (query.isFetchingNextPage || query.isFetchNextPageError) return <NextPageStatus query={query} />;
  if (!query.hasNextPage) return null;
  return <TextButton label={label} onPress={() => void query.fetchNextPage()} />;
}
