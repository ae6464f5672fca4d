import { useIsOnline } from '@/api/useIsOnline';
import { Notice } from './Notice';
import type { QueryState } from './QueryView';
import { TextButton } from './TextButton';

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
