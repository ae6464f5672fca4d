import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasErrorCode } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessages';
import { useIsOnline } from '@/api/useIsOnline';
import { EmptyState } from './EmptyState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps<Data> {
  query: QueryState<Data>;
  /** In the shape of the content. */
  skeleton: ReactNode;
  /** For a section or a sheet, rather than a whole screen. */
  isCompact?: boolean;
}

/** Cached data outlasts a failed refetch, unless the server says that it is gone, as after a block. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}

/** What shows in place of a query's data: unavailable, offline, failed or loading. */
export function QueryPlaceholder({ query, skeleton, isCompact }: QueryPlaceholderProps<unknown>) {
  const isOnline = useIsOnline();

  if (hasErrorCode(query.error, 'not_found')) {
    const message = 'It may have been removed. Go back to keep exploring.';
    return <EmptyState isCompact={isCompact} icon="eye-off" title="Not available" message={message} />;
  }
  if (!isOnline) {
    const message = "This will load as soon as you're back online.";
    return <EmptyState isCompact={isCompact} icon="cloud-offline" title="No connection" message={message} />;
  }
  if (query.error) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="alert-circle"
        title="That didn't load"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ flexGrow: 1 }}>
      {skeleton}
    </View>
  );
}

/** Renders `children` with a query's data, cached or fresh, and a placeholder while there is none. */
export function QueryView<Data>({
  children,
  ...placeholder
}: QueryPlaceholderProps<Data> & { children: (data: Data) => ReactNode }) {
  const data = getVisibleData(placeholder.query);
  return data === undefined ? <QueryPlaceholder {...placeholder} /> : children(data);
}
