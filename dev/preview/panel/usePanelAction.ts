import { isAxiosError } from 'axios';
import { useState } from 'react';
import type { ErrorBody } from '@/api/generated';

function describeError(error: unknown): string {
  if (isAxiosError<ErrorBody>(error) && error.response) return error.response.data.message;
  return error instanceof Error ? error.message : String(error);
}

export function usePanelAction() {
  const [state, setState] = useState<{ isPending: boolean; errorMessage?: string }>({ isPending: false });

  function runAction(action: () => Promise<void>) {
    setState({ isPending: true });
    action().then(
      () => setState({ isPending: false }),
      (error: unknown) => setState({ isPending: false, errorMessage: describeError(error) }),
    );
  }

  return { ...state, runAction };
}
