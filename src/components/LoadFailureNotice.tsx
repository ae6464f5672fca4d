import { useIsOnline } from '@/api/useIsOnline';
import { Notice } from '@/components/Notice';
import type { QueryState } from '@/components/QueryView';
import { TextButton } from '@/components/TextButton';

/** Reports a failed `query` whose screen stays usable without it. */
export function LoadFailureNotice({ query, title }: { query: QueryState<unknown>; title: string }) {
  const isOnline = useIsOnline();
  if (!query.error || !isOnline) return null;
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      title={title}
      trailing={<TextButton label="Retry" onPress={() => void query.refetch()} />}
    />
  );
}
