import { useIsOnline } from '@/api/useIsOnline';
import { Notice } from '@/components/Notice';
import type { QueryState } from '@/components/QueryView';
import { TextButton } from '@/components/TextButton';

/** Floats above a map whose markers failed to load. */
export function LoadFailureNotice({ query }: { query: QueryState<unknown> }) {
  const isOnline = useIsOnline();
  if (!query.error || !isOnline) return null;
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      title="Couldn't load this area"
      trailing={<TextButton label="Retry" onPress={() => void query.refetch()} />}
    />
  );
}
