import { useQueryClient } from '@tanstack/react-query';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const queryClient = useQueryClient();

  function restartApp() {
    // A cached response can be the cause. Drafts and the outbox are stored apart from it.
    queryClient.clear();
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyState
        icon="construct"
        title="Something went wrong"
        message="Sorry about that. Your plans, chats and drafts are safe."
        action={{ label: 'Start again', icon: 'refresh', onPress: restartApp }}
      />
    </Screen>
  );
}
